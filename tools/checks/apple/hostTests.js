import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { findDifferences } from './findDifferences.js';
import { playInNode } from './playInNode.js';
import { createClubNightSteps, createInterruptionSteps, createMatchSteps } from './scenarios.js';

const MAX_REPORTED_DIFFERENCE_COUNT = 10;

function assertSameJson(actual, expected) {
  assert.deepEqual(findDifferences(actual, expected).slice(0, MAX_REPORTED_DIFFERENCE_COUNT), []);
}

/** Returns each file as its lines, parsed. */
function parseFiles(files) {
  return Object.fromEntries(Object.entries(files).map(([name, text]) => (
    [name, text.split('\n').filter(Boolean).map((line) => JSON.parse(line))]
  )));
}

/** Only effects of one type have a fixed order, because queues run side by side. */
function sortByType(effects) {
  return effects.toSorted((first, second) => first.type.localeCompare(second.type));
}

async function defineComparisonTests(steps, runDriver) {
  const expected = await playInNode(steps);
  const actual = runDriver('play', steps);

  it(`decodes the same ${expected.viewModels.length} view models as Node`, () => {
    assertSameJson(actual.viewModels, expected.viewModels.map(({ canExit, ...fields }) => fields));
  });

  it(`runs the same ${expected.deviceEffects.length} device effects as Node`, () => {
    const expectedEffects = expected.deviceEffects.map(({
      id, queue, patternMs, ...fields
    }) => fields);

    assertSameJson(sortByType(actual.deviceEffects), sortByType(expectedEffects));
  });

  it('leaves the same files as Node', () => {
    assertSameJson(parseFiles(actual.files), parseFiles(expected.files));
  });
  return actual;
}

export function defineHostTests(recordingSamples, runDriver) {
  describe('the Swift host, playing a match', async () => {
    const { files } = await defineComparisonTests(createMatchSteps(recordingSamples), runDriver);

    it('saves a session with swings and points', (context) => {
      const outboxName = Object.keys(files).find((name) => name.startsWith('outbox-'));
      const { swings, points } = JSON.parse(files[outboxName]);

      context.diagnostic(`${swings.length} swings, ${points.length} points`);
      assert.ok(swings.length > 0 && points.length > 0);
    });
  });

  describe('the Swift host, through a pause and a corrected score', async () => {
    await defineComparisonTests(createClubNightSteps(), runDriver);
  });

  describe('the Swift host, through interruptions', async () => {
    await defineComparisonTests(createInterruptionSteps(recordingSamples), runDriver);
  });
}
