import { DeviceEventEmitter } from 'react-native';
import { TinlessDevice } from '../support/nativeModules.js';
import { timeOfDay } from '../../src/native/timeOfDay.js';

it('notifies a subscriber, who then reads the new text', () => {
  const texts = [];
  const unsubscribe = timeOfDay.subscribe(() => texts.push(timeOfDay.getText()));
  TinlessDevice.getTimeOfDayText.mockReturnValue('7:43');

  DeviceEventEmitter.emit('timeOfDayChanged', {});
  unsubscribe();

  expect(texts).toEqual(['7:43']);
});
