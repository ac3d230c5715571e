import { PermissionsAndroid, Platform } from 'react-native';
import { TinlessMotion } from '../support/nativeModules.js';
import { getPermissions, requestPermission } from '../../src/native/permissions.js';

it('reports health as undetermined until a request is refused', async () => {
  PermissionsAndroid.check.mockResolvedValue(false);
  expect((await getPermissions()).health).toBe('undetermined');

  expect(await requestPermission({ permission: 'health' })).toEqual({ status: 'denied' });
});

it('reports health as granted when only heart rate is allowed', async () => {
  PermissionsAndroid.check.mockImplementation(async (name) => /BODY_SENSORS|HEART_RATE/.test(name));

  expect(await requestPermission({ permission: 'health' })).toEqual({ status: 'granted' });
});

it('reports motion as unavailable without a gyroscope', async () => {
  TinlessMotion.hasSensors.mockResolvedValue(false);

  expect((await getPermissions()).motion).toBe('unavailable');
});

it.each([
  [30, ['BODY_SENSORS', 'ACTIVITY_RECOGNITION']],
  [35, ['BODY_SENSORS', 'ACTIVITY_RECOGNITION', 'POST_NOTIFICATIONS']],
  [36, ['health.READ_HEART_RATE', 'ACTIVITY_RECOGNITION', 'POST_NOTIFICATIONS']],
])('requests on API level %i %j', async (apiLevel, expectedNames) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);

  await requestPermission({ permission: 'health' });

  expect(PermissionsAndroid.requestMultiple)
    .toHaveBeenLastCalledWith(expectedNames.map((name) => `android.permission.${name}`));
});
