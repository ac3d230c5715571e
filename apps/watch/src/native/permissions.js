import { NativeModules, PermissionsAndroid, Platform } from 'react-native';

const { TinlessMotion } = NativeModules;

const WEAR_OS_4_API_LEVEL = 33;
const WEAR_OS_6_API_LEVEL = 36;

/**
 * Android does not report an earlier denial. After a relaunch the permission is requested again,
 * and after a permanent denial the request resolves without a prompt.
 */
let wasHealthRequested = false;

function getPermissionByMetricName() {
  return {
    heartRate: Platform.Version >= WEAR_OS_6_API_LEVEL
      ? 'android.permission.health.READ_HEART_RATE'
      : 'android.permission.BODY_SENSORS',
    calories: 'android.permission.ACTIVITY_RECOGNITION',
  };
}

export async function listPermittedMetricNames() {
  const metricNames = [];
  for (const [metricName, permission] of Object.entries(getPermissionByMetricName())) {
    if (await PermissionsAndroid.check(permission)) metricNames.push(metricName);
  }
  return metricNames;
}

async function getHealthStatus() {
  if (await PermissionsAndroid.check(getPermissionByMetricName().heartRate)) return 'granted';
  return wasHealthRequested ? 'denied' : 'undetermined';
}

/** The accelerometer and the gyroscope need no permission on Wear OS. */
export async function getPermissions() {
  const motion = await TinlessMotion.hasSensors() ? 'granted' : 'unavailable';
  return { motion, health: await getHealthStatus() };
}

async function requestHealthPermissions() {
  const permissions = Object.values(getPermissionByMetricName());
  // The Ongoing Activity, which keeps a session on screen, is a notification.
  if (Platform.Version >= WEAR_OS_4_API_LEVEL) permissions.push('android.permission.POST_NOTIFICATIONS');
  await PermissionsAndroid.requestMultiple(permissions);
  wasHealthRequested = true;
}

export async function requestPermission({ permission }) {
  if (permission === 'health') await requestHealthPermissions();
  return { status: (await getPermissions())[permission] };
}
