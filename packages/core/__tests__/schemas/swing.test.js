import { describe, expect, it } from 'vitest';
import { SWING_MEASUREMENTS, upgradeSwingToVersion2 } from '../../src/index.js';
import { analyzeShots, DRIVE } from '../motion/support.js';

describe('upgradeSwingToVersion2', () => {
  const [swing] = analyzeShots([DRIVE]);
  const version1Swing = {
    type: 'drive', peakSpeed: 88, speedScore: 90, wristPath: swing.wristPath,
  };

  it.each(['backswingDegrees', 'followThroughDegrees'])('recovers %s within 3°', (measurement) => {
    const recoveredDegrees = upgradeSwingToVersion2(version1Swing)[measurement];

    expect(Math.abs(recoveredDegrees - swing[measurement])).toBeLessThanOrEqual(3);
  });

  it('adds every measurement', () => {
    expect(Object.keys(upgradeSwingToVersion2(version1Swing)))
      .toEqual(expect.arrayContaining(SWING_MEASUREMENTS));
  });

  it('recovers referenceSpeed from speedScore', () => {
    expect(upgradeSwingToVersion2(version1Swing).referenceSpeed).toBe(80);
  });

  it.each([{ speedScore: 100 }, { speedScore: 0 }, { type: 'drop' }])('has a null referenceSpeed with %j', (fields) => {
    expect(upgradeSwingToVersion2({ ...version1Swing, ...fields }).referenceSpeed).toBeNull();
  });
});
