import Chance from 'chance';
import { describe, expect, it } from 'vitest';
import { addExamples, getMostProbableLabel, trainPersonalClassifier } from '../../src/index.js';
import { encodeInt8Base64 } from '../../src/motion/int8Base64.js';

/** Returns signatures scattered by 3 in each dimension around center. */
function createCluster(center, count) {
  const chance = new Chance(1);
  return Array.from({ length: count }, () => (
    encodeInt8Base64(center.map((value) => chance.normal({ mean: value, dev: 3 })))
  ));
}

describe('trainPersonalClassifier', () => {
  const classifySignature = trainPersonalClassifier({
    drive: createCluster([40, 0, 0], 20),
    drop: createCluster([-40, 0, 0], 20),
  });

  it('names the label with the nearest example', () => {
    expect(classifySignature(encodeInt8Base64([30, 0, 0])).probabilities.drive)
      .toBeGreaterThan(0.95);
  });

  it('is undecided midway between labels', () => {
    const { probabilities } = classifySignature(encodeInt8Base64([0, 0, 0]));

    expect(Math.abs(probabilities.drive - probabilities.drop)).toBeLessThan(0.3);
  });

  it('finds a signature among the examples familiar', () => {
    expect(classifySignature(encodeInt8Base64([40, 0, 0])).familiarity).toBe(1);
  });

  it('finds a signature far from every example unfamiliar', () => {
    expect(classifySignature(encodeInt8Base64([40, 60, 0])).familiarity).toBe(0);
  });

  it('gives little weight to a dimension that varies within a label', () => {
    const classifyByShape = trainPersonalClassifier({
      drive: [-100, -60, -20, 20, 60].map((value) => encodeInt8Base64([value, 3, 0])),
      drop: [-80, -40, 0, 40, 80].map((value) => encodeInt8Base64([value, -3, 0])),
    });

    const { probabilities } = classifyByShape(encodeInt8Base64([0, 3, 0]));

    expect(getMostProbableLabel(probabilities)).toBe('drive');
  });

  it('learns from identical examples', () => {
    const signature = encodeInt8Base64([1, 2, 3]);

    expect(trainPersonalClassifier({ lob: Array(5).fill(signature) })(signature))
      .toEqual({ probabilities: { lob: 1 }, familiarity: 1 });
  });

  it('learns nothing from fewer than five examples', () => {
    expect(trainPersonalClassifier({ drive: createCluster([40, 0, 0], 4) })).toBeNull();
  });
});

describe('addExamples', () => {
  const oldExamples = createCluster([40, 0, 0], 20);

  it('replaces the oldest examples with those of a short drill', () => {
    const drill = createCluster([50, 0, 0], 5);

    expect(addExamples(oldExamples, drill)).toEqual([...oldExamples.slice(5), ...drill]);
  });

  it('keeps 20 examples of a long drill', () => {
    expect(addExamples(oldExamples, createCluster([50, 0, 0], 300))).toHaveLength(20);
  });

  it("leaves out a long drill's mishit", () => {
    const mishit = encodeInt8Base64([-50, 50, 0]);

    expect(addExamples([], [...createCluster([50, 0, 0], 22), mishit])).not.toContain(mishit);
  });
});
