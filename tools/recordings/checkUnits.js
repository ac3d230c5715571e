import { VALUES_PER_SAMPLE } from '@tinless/core';
import { quantile } from 'simple-statistics';

/** Enough for a stable quantile, whatever the length of the recording. */
const MAX_CHECKED_SAMPLE_COUNT = 20000;

/** Ranges that hold for any wrist, and not for seconds, nanoseconds, g or degrees. */
const UNIT_CHECKS = [
  {
    requirement: 'time_ms must be in milliseconds, at 25 to 1000 samples a second',
    statistic: 'median interval',
    getValue: (sample, previousSample) => sample[0] - previousSample[0],
    probability: 0.5,
    range: [1, 42],
  },
  {
    requirement: 'ax, ay and az must be in m/s² and include gravity',
    statistic: 'median magnitude',
    getValue: (sample) => Math.hypot(...sample.slice(1, 4)),
    probability: 0.5,
    range: [4, 100],
  },
  {
    requirement: 'gx, gy and gz must be in rad/s',
    statistic: '90th percentile magnitude',
    getValue: (sample) => Math.hypot(...sample.slice(4, 7)),
    probability: 0.9,
    range: [0, 60],
  },
];

/** Throws when samples are in other units than the format's, which would silently find no swing. */
export function checkUnits(samples, fileName) {
  const sampleCount = samples.length / VALUES_PER_SAMPLE;
  const stride = Math.ceil(sampleCount / MAX_CHECKED_SAMPLE_COUNT);
  const getSample = (index) => (
    samples.slice(index * VALUES_PER_SAMPLE, (index + 1) * VALUES_PER_SAMPLE)
  );
  for (const check of UNIT_CHECKS) {
    const values = [];
    for (let index = 1; index < sampleCount; index += stride) {
      const value = check.getValue(getSample(index), getSample(index - 1));
      if (value > 0) values.push(value);
    }
    const statistic = values.length > 0 ? quantile(values, check.probability) : NaN;
    if (statistic < check.range[0] || statistic > check.range[1]) {
      const roundedStatistic = Number(statistic.toPrecision(3));
      throw new Error(`${fileName}: ${check.requirement}, received a ${check.statistic} of ${roundedStatistic}`);
    }
  }
}
