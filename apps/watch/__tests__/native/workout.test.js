import { PermissionsAndroid } from 'react-native';
import { createNativeError, WATCH_MESSAGES } from '../../../../test/factories/androidMessages.js';
import { TinlessWorkout } from '../support/nativeModules.js';
import { logError } from '../../src/native/logError.js';
import {
  discardWorkout, pauseWorkout, reportRecoveredWorkout, saveWorkout, startWorkout,
} from '../../src/native/workout.js';

describe('with no workout running', () => {
  it('starts one with heart rate and calories', async () => {
    await startWorkout({ sessionId: 'session-1' });

    expect(TinlessWorkout.startWorkout).toHaveBeenCalledWith('session-1', ['heartRate', 'calories']);
  });

  it('measures only what is permitted', async () => {
    PermissionsAndroid.check.mockImplementation(async (name) => name.endsWith('ACTIVITY_RECOGNITION'));

    await startWorkout({ sessionId: 'session-1' });

    expect(TinlessWorkout.startWorkout).toHaveBeenCalledWith('session-1', ['calories']);
  });

  it('starts none when nothing is permitted', async () => {
    PermissionsAndroid.check.mockResolvedValue(false);

    await startWorkout({ sessionId: 'session-1' });

    expect(TinlessWorkout.startWorkout).not.toHaveBeenCalled();
  });

  it('has nothing to discard', async () => {
    await discardWorkout({ sessionId: 'session-1' });

    expect(TinlessWorkout.endWorkout).not.toHaveBeenCalled();
  });

  it('logs a failure of Health Services during recovery', async () => {
    const error = createNativeError('HealthServicesException', 'Binder died');
    TinlessWorkout.getRunningWorkout.mockRejectedValue(error);

    await reportRecoveredWorkout(jest.fn());

    expect(logError).toHaveBeenCalledWith('workout.recover', error);
  });
});

describe("with session-1's workout running", () => {
  beforeEach(() => {
    TinlessWorkout.getRunningWorkout.mockResolvedValue(WATCH_MESSAGES.runningWorkout);
  });

  it('reports it as recovered', async () => {
    const listener = jest.fn();

    await reportRecoveredWorkout(listener);

    expect(listener).toHaveBeenCalledWith({ type: 'workoutRecovered', sessionId: 'session-1' });
  });

  it('pauses it', async () => {
    await pauseWorkout({ sessionId: 'session-1' });

    expect(TinlessWorkout.pauseWorkout).toHaveBeenCalledTimes(1);
  });

  it('does not pause it for another session', async () => {
    await pauseWorkout({ sessionId: 'session-2' });

    expect(TinlessWorkout.pauseWorkout).not.toHaveBeenCalled();
  });

  it('resumes it instead of starting a second one', async () => {
    await startWorkout({ sessionId: 'session-1' });

    expect(TinlessWorkout.resumeWorkout).toHaveBeenCalledTimes(1);
    expect(TinlessWorkout.startWorkout).not.toHaveBeenCalled();
  });

  it('replaces it when another session starts', async () => {
    await startWorkout({ sessionId: 'session-2' });

    expect(TinlessWorkout.endWorkout).toHaveBeenCalledTimes(1);
    expect(TinlessWorkout.startWorkout).toHaveBeenCalledWith('session-2', expect.any(Array));
  });

  it('keeps it when another session is discarded', async () => {
    await discardWorkout({ sessionId: 'session-2' });

    expect(TinlessWorkout.endWorkout).not.toHaveBeenCalled();
  });

  it('ends it on save and leaves the writing to the phone', async () => {
    expect(await saveWorkout({ sessionId: 'session-1' })).toEqual({ isWritten: false, workoutId: null });
    expect(TinlessWorkout.endWorkout).toHaveBeenCalledTimes(1);
  });
});
