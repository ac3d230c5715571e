import sessions from './001_sessions.js';
import progress from './002_progress.js';

/** Item N holds the statements that take user_version from N to N + 1. Append only. */
export const MIGRATIONS = [sessions, progress];
