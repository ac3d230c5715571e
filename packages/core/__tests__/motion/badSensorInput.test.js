import fc from 'fast-check';
import * as v from 'valibot';
import { expect, it } from 'vitest';
import { learningDataSchema, swingSchema } from '../../src/index.js';
import {
  analyzeSamples, DRIVE, generateRows, repeatShot,
} from './support.js';

const { rows, contactTimesMs } = generateRows(repeatShot(DRIVE, 3));
const [, middleContactMs] = contactTimesMs;
const cleanSwings = analyzeSamples(rows.flat());

const analyzeRows = (faultyRows) => analyzeSamples(faultyRows.flat());

it('finds nothing in an empty batch', () => {
  expect(analyzeSamples([])).toEqual([]);
});

it('ignores an incomplete last sample', () => {
  expect(analyzeRows([...rows, [99999, 1, 2]])).toEqual(cleanSwings);
});

it('ignores repeated timestamps', () => {
  expect(analyzeRows(rows.flatMap((row) => [row, row]))).toEqual(cleanSwings);
});

it('ignores backward timestamps', () => {
  const faultyRows = rows.flatMap((row) => [row, [row[0] - 50, 70, 0, 0, 30, 30, 0]]);

  expect(analyzeRows([rows[0], ...faultyRows])).toEqual(cleanSwings);
});

it('counts no swing twice when samples are delivered again', () => {
  expect(analyzeRows([...rows, ...rows])).toEqual(cleanSwings);
});

it('detects swings after the sensor clock restarts', () => {
  const earlierRows = rows.map(([timeMs, ...values]) => [timeMs + 1e6, ...values]);

  expect(analyzeRows([...earlierRows, ...rows])).toHaveLength(6);
});

it('detects swings after one timestamp far in the future', () => {
  expect(analyzeRows([[1e12, 0, 0, 9.81, 0, 0, 0], ...rows])).toEqual(cleanSwings);
});

it.each([NaN, null])('bridges scattered rotations of %s', (missingValue) => {
  const faultyRows = rows.map((row, index) => (index % 9 === 0 ? row.with(4, missingValue) : row));

  expect(analyzeRows(faultyRows)).toMatchObject(repeatShot(DRIVE, 3));
});

it.each([NaN, null, 1e6])('bridges scattered accelerations of %s', (invalidValue) => {
  const faultyRows = rows.map((row, index) => (index % 9 === 0 ? row.with(1, invalidValue) : row));

  expect(analyzeRows(faultyRows)).toMatchObject(repeatShot(DRIVE, 3));
});

it.each([NaN, null, 0])('finds no swing when the gyroscope always reads %s', (rate) => {
  expect(analyzeRows(rows.map((row) => [...row.slice(0, 4), rate, rate, rate]))).toEqual([]);
});

it('finds no swing when the sensors repeat one fast reading', () => {
  expect(analyzeRows(rows.map(([timeMs]) => [timeMs, 60, 0, 0, 20, -15, -10]))).toEqual([]);
});

it('keeps a swing during which the rate drops to 50 Hz', () => {
  const faultyRows = rows.filter(([timeMs]) => timeMs < middleContactMs || timeMs % 20 === 0);

  expect(analyzeRows(faultyRows)).toMatchObject(repeatShot(DRIVE, 3));
});

it('loses only the swing that falls in a gap', () => {
  const swings = analyzeRows(rows.filter(([timeMs]) => Math.abs(timeMs - middleContactMs) > 150));

  expect(swings.map((swing) => swing.timeMs))
    .toEqual([cleanSwings[0].timeMs, cleanSwings[2].timeMs]);
});

it('counts one swing when the clock jumps forward in the middle of it', () => {
  const faultyRows = rows.map(([timeMs, ...values]) => (
    [timeMs > middleContactMs ? timeMs + 5000 : timeMs, ...values]
  ));

  expect(analyzeRows(faultyRows)).toHaveLength(3);
});

it('returns only storable swings, and no extra one, whichever values are corrupt', () => {
  const storableSwingSchema = v.object({
    ...v.omit(swingSchema, ['id', 'sessionId', 't']).entries,
    learningData: learningDataSchema,
  });
  const samples = rows.flat();
  const corruption = fc.tuple(fc.nat(samples.length - 1), fc.option(fc.double()));

  fc.assert(fc.property(fc.array(corruption, { maxLength: 300, size: 'max' }), (corruptions) => {
    const corruptSamples = Object.assign([...samples], Object.fromEntries(corruptions));

    const swings = analyzeSamples(corruptSamples);

    expect(v.parse(v.array(storableSwingSchema), swings).length).toBeLessThanOrEqual(3);
  }), { seed: 1, numRuns: 300 });
});
