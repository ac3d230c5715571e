import sessions from './001_sessions.js';

/** Item N holds the statements that take user_version from N to N + 1. Append only. */
export const MIGRATIONS = [sessions];
