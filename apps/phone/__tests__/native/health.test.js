import { createNativeError, PHONE_ARGUMENTS, PHONE_MESSAGES } from '../../../../test/factories/androidMessages.js';
import { TinlessHealth } from '../support/nativeModules.js';
import { health } from '../../src/native/health.js';

const { playIntervals } = PHONE_ARGUMENTS.workout;
const [[startedAt], [, endedAt]] = playIntervals;
const SESSION = {
  id: 'session-1',
  playIntervals,
  utcOffsetMinutes: 60,
  calories: 480,
  heartRateSamples: [[startedAt + 5000, 150.6]],
  opponentName: 'Amira',
};

async function getWrittenWorkout(sessionOverrides) {
  await health.writeWorkout({ ...SESSION, ...sessionOverrides });
  return TinlessHealth.writeWorkout.mock.lastCall[0];
}

function setAuthorization(overrides) {
  const authorization = { ...PHONE_MESSAGES.authorization, ...overrides };
  TinlessHealth.getAuthorization.mockResolvedValue(authorization);
}

describe('writeWorkout', () => {
  it("returns the workout's id", async () => {
    expect(await health.writeWorkout(SESSION)).toBe('record-1');
  });

  it('sends play intervals, calories and whole heart rates, and no name', async () => {
    expect(await getWrittenWorkout()).toEqual(PHONE_ARGUMENTS.workout);
  });

  it('leaves out heart rates that lie outside the workout', async () => {
    const heartRateSamples = [[startedAt - 1, 90], [startedAt, 100], [endedAt + 1, 110]];

    const workout = await getWrittenWorkout({ heartRateSamples });

    expect(workout.heartRateSamples).toEqual([{ timeMs: startedAt, bpm: 100 }]);
  });

  it('gives a session of no duration one second', async () => {
    const workout = await getWrittenWorkout({ playIntervals: [[startedAt, startedAt]] });

    expect(workout.playIntervals).toEqual([[startedAt, startedAt + 1000]]);
  });

  it("rejects with the health store's error", async () => {
    const error = createNativeError('SecurityException', 'The insert failed');
    TinlessHealth.writeWorkout.mockRejectedValue(error);

    await expect(health.writeWorkout(SESSION)).rejects.toBe(error);
  });
});

describe('permission', () => {
  it.each([
    ['granted', { wasRequested: false }],
    ['denied', { isGranted: false }],
    ['undetermined', { isGranted: false, wasRequested: false }],
    ['unavailable', { isGranted: false, isAvailable: false }],
  ])('is %s for %j', async (expectedStatus, overrides) => {
    setAuthorization(overrides);

    expect(await health.getPermissionStatus()).toBe(expectedStatus);
  });

  it('is read again after the prompt', async () => {
    setAuthorization({ isGranted: false, wasRequested: false });
    TinlessHealth.requestAuthorization.mockImplementation(async () => {
      setAuthorization({ isGranted: true });
    });

    expect(await health.requestPermission()).toBe('granted');
  });

  it('is not requested on a phone without a health store', async () => {
    setAuthorization({ isGranted: false, isAvailable: false });

    await health.requestPermission();

    expect(TinlessHealth.requestAuthorization).not.toHaveBeenCalled();
  });
});
