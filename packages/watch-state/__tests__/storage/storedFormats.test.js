import { parseDocument, sessionPayloadFormat } from '@tinless/core';
import { describe, expect, it } from 'vitest';
import { readVersion1WatchFiles } from '../../../../test/factories/version1WatchFiles.js';
import { launchWatch } from '../../../../test/factories/watch.js';
import { countBaselineSwings, readWatchStyle } from '../../../../test/factories/watchStyle.js';

const launchWithFixtures = () => launchWatch({ files: readVersion1WatchFiles() });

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

    const { value } = parseDocument(JSON.stringify(payload), sessionPayloadFormat);

    expect(value.swings).toHaveLength(3);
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
    const watch = await launchWithFixtures();

    expect(countBaselineSwings(readWatchStyle(watch.host.files))).toBe(5);
  });

  it('a style keeps its drill examples', async () => {
    const watch = await launchWithFixtures();

    expect(readWatchStyle(watch.host.files).drills).toMatchObject([{ signatures: { length: 3 } }]);
  });
});
