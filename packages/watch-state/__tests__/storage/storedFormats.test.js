import { readdirSync, readFileSync } from 'node:fs';
import { sessionPayloadSchema } from '@tinless/core';
import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import { launchWatch } from '../../../../test/factories/watch.js';

/** Files as a release wrote them. Add a directory for a new schemaVersion; never edit one. */
const FIXTURE_DIRECTORY = new URL('../fixtures/version-1/', import.meta.url);

/** session-1 is a drill in the outbox, and session-2 a match whose save a crash interrupted. */
function launchWithFixtures() {
  const files = new Map(readdirSync(FIXTURE_DIRECTORY).map((name) => (
    [name, readFileSync(new URL(name, FIXTURE_DIRECTORY), 'utf8')]
  )));
  return launchWatch({ files });
}

async function pullPayload(watch, sessionId) {
  return (await watch.pullPayloads()).find(({ session }) => session.id === sessionId);
}

describe('watch files of version 1', () => {
  it('settings give the profiles and the level', async () => {
    const watch = await launchWithFixtures();

    await watch.tapControls('openScreen:player');

    expect(watch.findControl('selectProfile:amy').label).toBe('Amy');
    expect(watch.findControl('selectSkillLevel:advanced').isSelected).toBe(true);
  });

  it('an outbox file is sent as a valid payload', async () => {
    const payload = await pullPayload(await launchWithFixtures(), 'session-1');

    expect(v.parse(sessionPayloadSchema, payload).swings).toHaveLength(3);
  });

  it('a journal gives its score, swings, heart rate and workout', async () => {
    const payload = await pullPayload(await launchWithFixtures(), 'session-2');

    expect(payload).toMatchObject({
      session: { avgHeartRate: 150, healthWorkoutId: 'workout-session-2' },
      games: [{ myPoints: 1, oppPoints: 2 }],
      swings: { length: 2 },
    });
  });

  it('a style keeps its 3 swings when the journal adds 2', async () => {
    const { profileState } = await pullPayload(await launchWithFixtures(), 'session-2');

    expect(profileState.baselines.reduce((total, { n }) => total + n, 0)).toBe(5);
  });
});
