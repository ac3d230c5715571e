import Chance from 'chance';
import { describe, expect, it } from 'vitest';
import { getMostProbableLabel, selectExamples, trainPersonalClassifier } from '../../src/index.js';
import { getSimilarity } from '../../src/motion/personalClassifier.js';

/** Returns signatures scattered by 3 in each dimension around center. */
function createCluster(center, count) {
  const chance = new Chance(1);
  return Array.from({ length: count }, () => (
    center.map((value) => chance.normal({ mean: value, dev: 3 }))
  ));
}

describe('trainPersonalClassifier', () => {
  const classifySignature = trainPersonalClassifier({
    drive: createCluster([40, 0, 0], 20),
    drop: createCluster([-40, 0, 0], 20),
  });

  it('names the label with the nearest example', () => {
    expect(classifySignature([30, 0, 0]).drive).toBeGreaterThan(0.95);
  });

  it('gives similar probabilities midway between labels', () => {
    const probabilities = classifySignature([0, 0, 0]);

    expect(Math.abs(probabilities.drive - probabilities.drop)).toBeLessThan(0.3);
  });

  it('gives little weight to a dimension that varies within a label', () => {
    const classifyByShape = trainPersonalClassifier({
      drive: [-100, -60, -20, 20, 60].map((value) => [value, 3, 0]),
      drop: [-80, -40, 0, 40, 80].map((value) => [value, -3, 0]),
    });

    const probabilities = classifyByShape([0, 3, 0]);

    expect(getMostProbableLabel(probabilities)).toBe('drive');
  });

  it('learns from identical examples', () => {
    const lob = Array.from({ length: 5 }, () => [1, 2, 3]);

    expect(trainPersonalClassifier({ lob })([1, 2, 3])).toEqual({ lob: 1 });
  });

  it('returns null for fewer than five examples', () => {
    expect(trainPersonalClassifier({ drive: createCluster([40, 0, 0], 4) })).toBeNull();
  });
});

describe('getSimilarity', () => {
  const examples = createCluster([40, 0, 0], 20);

  it('is 1 among the examples', () => {
    expect(getSimilarity([40, 0, 0], examples)).toBe(1);
  });

  it('is 0 far from every example', () => {
    expect(getSimilarity([40, 60, 0], examples)).toBe(0);
  });
});

describe('selectExamples', () => {
  it('keeps 20 examples of a long drill', () => {
    expect(selectExamples(createCluster([50, 0, 0], 300))).toHaveLength(20);
  });

  it('excludes the outlier of a long drill', () => {
    const mishit = [-50, 50, 0];

    expect(selectExamples([...createCluster([50, 0, 0], 22), mishit])).not.toContain(mishit);
  });
});
