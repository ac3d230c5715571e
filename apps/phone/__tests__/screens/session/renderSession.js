import { createTestDatabase } from '../../../../../test/factories/database.js';
import { createProfile } from '../../../src/database/profiles.js';
import { renderRoute } from '../../support/renderApp.js';

export const SESSION_ID = 'session-1';
export const STUDENT_ID = 'amira';
export const WON_MATCH = { gameScores: [[11, 7], [9, 11], [12, 10], [11, 6]] };

export async function createStudentDatabase() {
  const database = await createTestDatabase();
  await createProfile(database, { id: STUDENT_ID, name: 'Amira', nowMs: 0 });
  return database;
}

/** Opens the route called name for one session, created from importTestSession's options. */
export function renderSessionRoute(name, session = {}, { params, ...options } = {}) {
  return renderRoute(name, { sessionId: SESSION_ID, ...params }, {
    ...options, sessions: [session, ...(options.sessions ?? [])],
  });
}

export function renderSession(session, options) {
  return renderSessionRoute('SessionDetail', session, options);
}
