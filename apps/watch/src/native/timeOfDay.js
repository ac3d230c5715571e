import { DeviceEventEmitter, NativeModules } from 'react-native';

const { TinlessDevice } = NativeModules;

/** A store for useSyncExternalStore. Its text follows the watch's 12- or 24-hour setting. */
export const timeOfDay = {
  getText: () => TinlessDevice.getTimeOfDayText(),
  subscribe(listener) {
    const subscription = DeviceEventEmitter.addListener('timeOfDayChanged', listener);
    return () => subscription.remove();
  },
};
