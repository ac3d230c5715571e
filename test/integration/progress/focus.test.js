import { describe, expect, it } from 'vitest';
import { OWNER_PROFILE_ID } from '@tinless/core';
import {
  createFocusMergeStatements, endFocus, getLatestFocus, listActiveFocuses,
} from '../../../apps/phone/src/database/focus.js';
import { listFocusSuggestions, loadFocusOverview } from '../../../apps/phone/src/database/focusAssessments.js';
import { deleteProfile } from '../../../apps/phone/src/database/profiles.js';
import { listProfileSummaries } from '../../../apps/phone/src/database/profileSummaries.js';
import { moveSession } from '../../../apps/phone/src/database/sessions.js';
import {
  createDatabaseWithStudent, createFinishSessions, DRILL, FINISH_TIP, FOCUS_STARTED_AT, MATCH,
  startFinishFocus, STUDENT,
} from '../../factories/focus.js';
import { BACKHAND_FINISH } from '../../factories/measurements.js';
import { createSwings } from '../../factories/session.js';
import { createSessionOn } from '../../factories/time.js';

async function createFocusDatabase(sessions, overrides) {
  const database = await createDatabaseWithStudent(sessions);
  await startFinishFocus(database, overrides);
  return database;
}

async function getAssessment(database) {
  return (await loadFocusOverview(database, OWNER_PROFILE_ID)).assessment;
}

describe('a stored focus', () => {
  it('keeps the baseline of its shot type at the start', async () => {
    const database = await createFocusDatabase(createFinishSessions(2, '2026-12-01', 'short'));

    const { baseline } = await getLatestFocus(database, OWNER_PROFILE_ID);

    expect(baseline).toEqual({ n: 40, meanSpeed: 80 });
  });

  it.each([[70, true], [20, false]])('for serves hit at %i degrees has isOverhead %s', async (contactElevationDegrees, isOverhead) => {
    const swings = createSwings(5, { type: 'serve', strokeSide: 'backhand', contactElevationDegrees });

    const database = await createFocusDatabase([{ swings }], { subject: { ...BACKHAND_FINISH, shotType: 'serve' } });

    expect(await getLatestFocus(database, OWNER_PROFILE_ID)).toMatchObject({ isOverhead });
  });

  it('is deleted with its profile', async () => {
    const database = await createFocusDatabase([], { profileId: STUDENT.id });

    await deleteProfile(database, STUDENT.id);

    expect(await listActiveFocuses(database)).toEqual([]);
  });

  it('is not suggested again once ended', async () => {
    const database = await createFocusDatabase([{ tips: [FINISH_TIP] }]);

    await endFocus(database, { profileId: OWNER_PROFILE_ID, nowMs: FOCUS_STARTED_AT + 1 });

    expect(await loadFocusOverview(database, OWNER_PROFILE_ID)).toMatchObject({ suggestion: null });
  });

  it('has no assessment once ended', async () => {
    const database = await createFocusDatabase();

    await endFocus(database, { profileId: OWNER_PROFILE_ID, nowMs: FOCUS_STARTED_AT + 1 });

    expect(await getAssessment(database)).toBeNull();
  });
});

describe('createFocusMergeStatements', () => {
  it.each([[1, 'lob'], [-1, 'drive']])('with a start %i ms later leaves the %s focus', async (offsetMs, shotType) => {
    const database = await createFocusDatabase();
    const focus = await getLatestFocus(database, OWNER_PROFILE_ID);
    const otherFocus = { ...focus, shotType: 'lob', startedAt: focus.startedAt + offsetMs };

    await database.sqlBatch(createFocusMergeStatements(OWNER_PROFILE_ID, otherFocus));

    expect(await listActiveFocuses(database)).toMatchObject([{ shotType }]);
  });

  it('does not restart a focus that was ended, even with the clock set back', async () => {
    const database = await createFocusDatabase();
    const focus = await getLatestFocus(database, OWNER_PROFILE_ID);
    await endFocus(database, { profileId: OWNER_PROFILE_ID, nowMs: 1 });

    await database.sqlBatch(createFocusMergeStatements(OWNER_PROFILE_ID, focus));

    expect(await listActiveFocuses(database)).toEqual([]);
  });
});

describe('the assessment of a focus', () => {
  it('groups sessions by kind and by the start of the focus', async () => {
    const database = await createFocusDatabase([
      ...createFinishSessions(1, '2026-12-10', 'short', MATCH),
      ...createFinishSessions(1, '2026-12-15', 'full', DRILL),
      ...createFinishSessions(1, '2026-12-16', 'full', MATCH),
    ]);

    const { rows } = await getAssessment(database);

    expect(rows.map((row) => row.group)).toEqual(['before', 'practice', 'matches']);
  });

  it('ignores a session more than 13 weeks before the start', async () => {
    const database = await createFocusDatabase(createFinishSessions(2, '2026-09-13', 'short'));

    expect((await getAssessment(database)).before.sessionCount).toBe(1);
  });

  it('is null when only another profile has a focus', async () => {
    const database = await createFocusDatabase([], { profileId: STUDENT.id });

    expect(await getAssessment(database)).toBeNull();
  });

  it('reads the gradingVersion of each session', async () => {
    const database = await createFocusDatabase(createFinishSessions(1, '2026-12-10', 'short', { gradingVersion: 1 }));

    expect((await getAssessment(database)).rows).toMatchObject([{ gradingVersion: 1 }]);
  });

  it('loses a session that moves to another profile', async () => {
    const database = await createFocusDatabase(createFinishSessions(1, '2026-12-15', 'full', DRILL));

    await moveSession(database, { sessionId: '2026-12-15', profileId: STUDENT.id });

    expect((await getAssessment(database)).rows).toEqual([]);
  });
});

describe('listFocusSuggestions', () => {
  async function listSuggestions(tipsBySession) {
    const sessions = tipsBySession.map((tips, index) => createSessionOn(`2027-01-0${index + 1}`, 75, { tips }));
    return listFocusSuggestions(await createDatabaseWithStudent(sessions), OWNER_PROFILE_ID);
  }

  it('lists a repeated correction once, with its latest session', async () => {
    expect(await listSuggestions([[FINISH_TIP], [FINISH_TIP]]))
      .toMatchObject([{ ...BACKHAND_FINISH, session: { id: '2027-01-02' } }]);
  });

  it.each([
    ['praise', 'highQuality'], ['a speed correction of grading version 1', 'tooSlow'],
  ])('omits %s', async (_, code) => {
    expect(await listSuggestions([[{ ...FINISH_TIP, code }]])).toEqual([]);
  });

  it('does not count sessions without swings among the latest five', async () => {
    const database = await createDatabaseWithStudent([
      createSessionOn('2026-12-01', 75, { tips: [FINISH_TIP] }),
      ...createFinishSessions(5, '2026-12-10', 'short', { swings: [] }),
    ]);

    expect(await listFocusSuggestions(database, OWNER_PROFILE_ID)).toHaveLength(1);
  });

  it('omits a correction that is six sessions old', async () => {
    expect(await listSuggestions([[FINISH_TIP], [], [], [], [], []])).toEqual([]);
  });
});

describe('listProfileSummaries', () => {
  it('returns the latest session of each profile, or null', async () => {
    const sessions = createFinishSessions(2, '2027-01-02', 'short', { profileId: STUDENT.id });

    expect(await listProfileSummaries(await createDatabaseWithStudent(sessions))).toMatchObject([
      { lastSession: null }, { lastSession: { startedAt: sessions[1].startedAt } },
    ]);
  });
});
