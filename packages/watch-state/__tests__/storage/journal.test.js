import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { launchWatch, MINUTE_MS } from '../../../../test/factories/watch.js';
import { JOURNAL_NAME, listGameScores, restartAndResume } from '../support.js';

const GAME_SCORES = [[11, 9], [11, 5], [11, 7]];

/** Launches a watch whose journal is lines, with lineCount of them truncated from firstIndex. */
function launchWithDamage(lines, firstIndex, lineCount = 1) {
  const isDamaged = (index) => index >= firstIndex && index < firstIndex + lineCount;
  const text = lines.map((line, index) => (isDamaged(index) ? line.slice(9) : line)).join('\n');
  return launchWatch({ files: new Map([[JOURNAL_NAME, text]]) });
}

async function saveRecoveredSession(watch) {
  await watch.tapControls('saveSession');
  return (await watch.pullPayloads())[0];
}

describe('a journal', () => {
  it.each([0, 0.5, 1])('loses no point to an append that fails after %d of its text', async (fraction) => {
    const watch = await launchWatch();
    await watch.startMatch([1, 0]);

    watch.host.tearNextAppend(fraction);
    await watch.playRallies('me', 'opp');
    await restartAndResume(watch);

    expect(watch.getPoints()).toEqual([2, 1]);
  });

  it('keeps the points appended after a partial line and a crash', async () => {
    const watch = await launchWatch();
    await watch.startMatch([1, 0]);
    watch.host.tearNextAppend(0.1);
    await watch.playRallies('me');
    await restartAndResume(watch);

    await watch.playRallies('opp');
    await restartAndResume(watch);

    expect(watch.getPoints()).toEqual([1, 1]);
  });

  it('writes its queued entries once storage has space', async () => {
    const watch = await launchWatch();
    watch.host.setStorageFull(true);
    await watch.startMatch([3, 2]);

    watch.host.setStorageFull(false);
    await watch.host.advanceTime(10000);
    await restartAndResume(watch);

    expect(watch.getPoints()).toEqual([3, 2]);
  });

  it('shows a warning while it cannot be written', async () => {
    const watch = await launchWatch();
    watch.host.setStorageFull(true);

    await watch.startMatch([1, 0]);

    expect(watch.findStatusItem('storage').icon).toBe('warning');
  });
});

describe('a journal of a newer version', () => {
  async function launchWithNewerJournal() {
    const watch = await launchWatch();
    await watch.startMatch([3, 2]);
    const newerText = `${watch.host.files.get(JOURNAL_NAME)}\n{"schemaVersion":3}`;
    watch.host.files.set(JOURNAL_NAME, newerText);
    await watch.host.launchApp();
    return { watch, newerText };
  }

  it('is kept', async () => {
    const { watch, newerText } = await launchWithNewerJournal();

    expect(watch.host.files.get(JOURNAL_NAME)).toBe(newerText);
  });

  it('is reported on the home screen', async () => {
    const { watch } = await launchWithNewerJournal();

    expect(watch.findBlock('notice').text).toBe('1 session can’t be opened');
  });

  it('does not block the recovery of another session', async () => {
    const { watch } = await launchWithNewerJournal();
    await watch.startMatch([1, 0]);

    await watch.host.launchApp();
    await watch.tapControls('resumeSession');

    expect(watch.getPoints()).toEqual([1, 0]);
  });
});

describe('a damaged journal', () => {
  it.each([1, 5])('gives the right score wherever %i consecutive lines are lost', async (lineCount) => {
    const watch = await launchWatch();
    await watch.startMatch([11, 9], [11, 5], [9, 7]);
    await watch.tapControls('awardPoint:opp', 'undoPoint', 'awardPoint:me', 'awardPoint:me');
    const lines = watch.host.files.get(JOURNAL_NAME).trim().split('\n');
    // Several lost lines must leave one of the two start lines, and the last checkpoint.
    const margin = lineCount === 1 ? 0 : 1;

    for (let index = margin; index <= lines.length - lineCount - margin; index += 1) {
      const payload = await saveRecoveredSession(await launchWithDamage(lines, index, lineCount));

      expect(listGameScores(payload), lines[index]).toEqual(GAME_SCORES);
    }
  });

  it.each([
    ['"seq":5,', '"seq":95,'],
    ['"schemaVersion":2,"seq":5,', '"schemaVersion":6,"seq":5,'],
    ['"myPoints":3', '"myPoints":8'],
  ])('gives the right score when %s becomes %s', async (text, damagedText) => {
    const watch = await launchWatch();
    await watch.startMatch([3, 0]);
    const { files } = watch.host;
    files.set(JOURNAL_NAME, files.get(JOURNAL_NAME).replace(text, damagedText));

    await restartAndResume(watch);

    expect(watch.getPoints()).toEqual([3, 0]);
  });

  it('is not reported when a checkpoint restores its score', async () => {
    const watch = await launchWatch();
    await watch.startMatch([3, 0]);
    const lines = watch.host.files.get(JOURNAL_NAME).split('\n');

    const restartedWatch = await launchWithDamage(lines, lines.length - 2);

    expect(restartedWatch.findBlock('body').text).toBe('Games 0–0 · 3–0');
  });

  it('opens when the lost lines started the game of a later set-score entry', async () => {
    const watch = await launchWatch();
    await watch.startMatch([11, 0], [1, 0]);
    await watch.tapControls('pauseSession', 'openSetScore', 'showPrompt:setServer', 'applyScore:opp');
    const lines = watch.host.files.get(JOURNAL_NAME).split('\n');

    const payload = await saveRecoveredSession(await launchWithDamage(lines, 5, lines.length - 7));

    expect(listGameScores(payload)).toEqual([[11, 0], [1, 0]]);
  });

  it.each([
    ['point', ['awardPoint:opp']],
    ['undo', ['awardPoint:opp', 'undoPoint']],
    ['box', ['awardPoint:opp', 'switchBox']],
    ['setScore', ['pauseSession', 'openSetScore', 'showPrompt:setServer', 'applyScore:opp']],
    ['format', ['pauseSession', 'openFormat', 'editFormatOption:bestOf:1', 'applyFormat']],
  ])('resumes with the same screen when its last %s line is lost', async (type, actions) => {
    const watch = await launchWatch();
    await watch.startMatch([3, 0]);
    await watch.tapControls(...actions);
    const lines = watch.host.files.get(JOURNAL_NAME).split('\n');
    const lostIndex = lines.findLastIndex((line) => line.includes(`"type":"${type}"`));

    const restartedWatch = await launchWithDamage(lines, lostIndex);
    await restartedWatch.tapControls('resumeSession');

    expect(restartedWatch.getViewModel()).toEqual(watch.getViewModel());
  });
});

describe('a version 1 journal of 11–9, 11–5, 10–7', () => {
  const lines = readFileSync(new URL('../fixtures/version-1-interrupted/journal-session-1.jsonl', import.meta.url), 'utf8').split('\n');
  const pointIndex = lines.findIndex((line) => line.includes('"winner":"me"'));

  it('is resumed, extended with version 2 lines and recovered again', async () => {
    const watch = await launchWithDamage(lines, 0, 0);
    await watch.tapControls('resumeSession', 'awardPoint:me');

    await watch.host.launchApp();

    expect(listGameScores(await saveRecoveredSession(watch))).toEqual(GAME_SCORES);
  });

  it('is saved with its grading version, its swing angles and no note', async () => {
    const payload = await saveRecoveredSession(await launchWithDamage(lines, 0, 0));

    expect(payload).toMatchObject({
      session: { gradingVersion: 1, notes: '' }, swings: [{ followThroughDegrees: expect.any(Number) }],
    });
  });

  it('is reported on the resume screen when a line is lost', async () => {
    const watch = await launchWithDamage(lines, pointIndex);

    expect(watch.findBlock('body').text).toBe('Its score may be wrong');
  });

  it('is reported in the note of the saved session when a line is lost', async () => {
    const { session } = await saveRecoveredSession(await launchWithDamage(lines, pointIndex));

    expect(session.notes).toContain('its score may be wrong');
  });

  it('is reported on home when a line is lost and it is saved automatically', async () => {
    const watch = await launchWithDamage(lines, pointIndex);
    watch.host.skipTime(120 * MINUTE_MS);

    await watch.host.launchApp();

    expect(watch.findBlock('notice').text).toBe('Check your last score');
  });

  it('is no longer reported after Set score', async () => {
    const watch = await launchWithDamage(lines, pointIndex);

    await watch.tapControls('resumeSession', 'pauseSession', 'openSetScore', 'showPrompt:setServer', 'applyScore:me');

    expect((await watch.saveSession()).session.notes).toBe('');
  });
});
