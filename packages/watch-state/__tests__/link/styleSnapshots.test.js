import {
  createStyleContribution, getSessionKey, GRADING_VERSION, REPORT_ID_PREFIX,
} from '@tinless/core';
import {
  beforeEach, describe, expect, it,
} from 'vitest';
import { createSwings } from '../../../../test/factories/session.js';
import { createPhoneProfile, launchWatch } from '../../../../test/factories/watch.js';
import { countBaselineSwings, readWatchStyle } from '../../../../test/factories/watchStyle.js';

let watch;

beforeEach(async () => {
  watch = await launchWatch();
});

const countSwings = () => countBaselineSwings(readWatchStyle(watch.host.files));

function countReports() {
  return watch.listEffects('writeFile').filter(({ name }) => name.includes(REPORT_ID_PREFIX)).length;
}

/** Sends a snapshot with 10 swings for each of sessionIds, whose checksum is their count. */
async function pushSnapshot(...sessionIds) {
  const swings = createSwings(10 * sessionIds.length);
  const snapshot = {
    checksum: sessionIds.length,
    sessionKeys: sessionIds.map(getSessionKey),
    learnedAt: 1,
    includesVersion1Sessions: false,
    contribution: createStyleContribution({ swings, gradingVersion: GRADING_VERSION }),
  };
  await watch.link.watchLink.pushStyle({
    profileId: 'owner', styleResetAt: 0, snapshot, excludedSessionKeys: [],
  });
  await watch.waitUntilIdle();
}

async function launchWithFailedRead() {
  watch.host.failNextRead('style-owner.json');
  await watch.host.launchApp();
}

async function launchAndRequestSync(checksum) {
  await watch.host.launchApp();
  const styleChecksumByProfileId = { owner: checksum };
  await watch.pushSettings({
    syncRequest: {
      id: 1, inboxSessionIds: [], styleChecksumByProfileId, isReportRequired: false,
    },
  });
}

describe('a snapshot', () => {
  it('is rejected when it knows only some sessions of the previous one', async () => {
    await pushSnapshot('a', 'b');

    await pushSnapshot('a');

    expect(countSwings()).toBe(20);
  });

  it('is added to a previous one of which it knows no session', async () => {
    await pushSnapshot('a', 'b');

    await pushSnapshot('c');

    expect(countSwings()).toBe(30);
  });

  it('causes one report when it is rejected twice', async () => {
    await watch.pushSettings({ profiles: [createPhoneProfile({ styleResetAt: 5 })] });

    await pushSnapshot('a');
    await pushSnapshot('a');

    expect(countReports()).toBe(1);
  });
});

describe('a snapshot received while the style file cannot be read', () => {
  beforeEach(async () => {
    await pushSnapshot('a');
    await launchWithFailedRead();
    await pushSnapshot('a', 'b');
    await watch.host.launchApp();
  });

  it('is not added to the older snapshot in that file', () => {
    expect(countSwings()).toBe(20);
  });

  it('is kept when the merged file cannot be written', async () => {
    watch.host.setStorageFull(true);

    await pushSnapshot('a', 'b', 'c');

    expect(countSwings()).toBe(20);
  });
});

describe('a sync request after a launch', () => {
  beforeEach(() => pushSnapshot('a'));

  it.each([
    ['causes no report when the checksum matches', 1, 0],
    ['causes a report when the checksum differs', 2, 1],
  ])('%s', async (_, checksum, expectedCount) => {
    await launchAndRequestSync(checksum);

    expect(countReports()).toBe(expectedCount);
  });

  it('causes a report when an acknowledged session is not in the snapshot', async () => {
    await watch.tapControls('startPractice');
    await watch.playSwings(1);
    await watch.saveSession();
    await watch.acknowledgeSessions('session-1');

    await launchAndRequestSync(1);

    expect(countReports()).toBe(1);
  });

  it('causes a report when a second style file exists', async () => {
    await launchWithFailedRead();
    await pushSnapshot('b');

    await launchAndRequestSync(1);

    expect(countReports()).toBe(1);
  });
});
