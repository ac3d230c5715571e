import { REPORT_ID_PREFIX } from '@tinless/core';
import { describe, expect, it } from 'vitest';
import { launchWatch } from '../../../../test/factories/watch.js';

const VERSION_1_SETTINGS = {
  schemaVersion: 1,
  kind: 'settings',
  speedUnit: 'kmh',
  profiles: [{
    id: 'amy', name: 'Amy', skillLevel: 'beginner', skillLevelUpdatedAt: 1, styleResetAt: 0, baselines: [],
  }],
};

async function launchWithMessage(message) {
  const watch = await launchWatch();
  watch.host.emitEvent({ type: 'phoneMessage', messageText: JSON.stringify(message) });
  await watch.waitUntilIdle();
  return watch;
}

function countReports(watch) {
  return watch.listEffects('writeFile').filter(({ name }) => name.includes(REPORT_ID_PREFIX)).length;
}

describe('a version 1 phone', () => {
  it('is named as the device to update, also after a restart', async () => {
    const watch = await launchWithMessage(VERSION_1_SETTINGS);

    await watch.host.launchApp();

    expect(watch.findBlock('notice').text).toBe('Update the phone app');
  });

  it('still supplies the profiles', async () => {
    const watch = await launchWithMessage(VERSION_1_SETTINGS);

    await watch.tapControls('openScreen:player');

    expect(watch.findControl('selectProfile:amy').label).toBe('Amy');
  });

  it('gets no report', async () => {
    const watch = await launchWithMessage(VERSION_1_SETTINGS);

    await watch.tapControls('openScreen:player', 'selectSkillLevel:advanced');

    expect(countReports(watch)).toBe(0);
  });

  it('is no longer named once it sends the current version', async () => {
    const watch = await launchWithMessage(VERSION_1_SETTINGS);

    await watch.pushSettings({});
    await watch.acknowledgeSessions('session-1');

    expect(watch.findBlock('notice').text).not.toContain('Update');
  });
});

describe('a phone of a newer version', () => {
  it('makes the watch name itself as the device to update', async () => {
    const watch = await launchWithMessage({ schemaVersion: 99 });

    expect(watch.findBlock('notice').text).toBe('Update this watch app');
  });
});

describe('a report', () => {
  it('is not counted as a session to sync', async () => {
    const watch = await launchWatch();
    await watch.pushSettings({});

    await watch.tapControls('openScreen:player', 'selectSkillLevel:advanced');

    expect(countReports(watch)).toBe(1);
    expect(watch.findBlock('notice').text).not.toContain('to sync');
  });
});
