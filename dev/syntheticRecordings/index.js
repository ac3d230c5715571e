import { roundTo } from '@tinless/core';
import Chance from 'chance';
import { createArmMotion, PREPARATION_MS, RECOVERY_MS } from './armMotion.js';
import { getContactRinging, readSensors } from './sensorModel.js';
import { createShotShape } from './shotShapes.js';

const DEFAULT_QUALITY = 0.85;
const RALLY_PAUSE_MS = 800;
const SERVE_PAUSE_MS = 8000;

/** One value for each of ax, ay, az, gx, gy, gz. */
const NOISE_AMPLITUDES = [0.1, 0.1, 0.1, 0.02, 0.02, 0.02];
const RINGING_AMPLITUDES = [30, 60, 60, 6, 3, 3];
const CHANNEL_SIGNS = { right: [1, 1, 1, 1, 1, 1], left: [-1, 1, 1, 1, -1, -1] };

/**
 * Simulates a watch on an arm that plays shots. A shot has a type and optionally quality (0 to 1),
 * pauseMs, hasBallContact and the options of createArmMotion. It lasts 2 s, after a rest of
 * pauseMs. Returns flat samples from time 0, and the time of each contact.
 */
export function generateRecording({
  seed = 1, shots, sampleRateHz = 100, wrist = 'right',
}) {
  const chance = new Chance(seed);
  const getNoise = () => 2 * chance.random() - 1;
  const samples = [];
  const contactTimesMs = [];
  let timeMs = 0;

  shots.forEach(({
    type, quality = DEFAULT_QUALITY, pauseMs, hasBallContact = true, ...technique
  }, shotIndex) => {
    const defaultPauseMs = type === 'serve' && shotIndex > 0 ? SERVE_PAUSE_MS : RALLY_PAUSE_MS;
    const contactTimeMs = timeMs + (pauseMs ?? defaultPauseMs) + PREPARATION_MS;
    const shape = createShotShape(type, quality, getNoise);
    const getPose = createArmMotion(shape, { quality, ...technique });
    contactTimesMs.push(contactTimeMs);

    for (; timeMs < contactTimeMs + RECOVERY_MS; timeMs += 1000 / sampleRateHz) {
      const ringing = hasBallContact ? getContactRinging(timeMs - contactTimeMs) : 0;
      const readings = readSensors(getPose, timeMs - contactTimeMs).map((value, channel) => {
        const disturbance = RINGING_AMPLITUDES[channel] * ringing
          + NOISE_AMPLITUDES[channel] * getNoise();
        return roundTo(CHANNEL_SIGNS[wrist][channel] * (value + disturbance), 2);
      });
      samples.push(timeMs, ...readings);
    }
  });
  return { samples, contactTimesMs };
}
