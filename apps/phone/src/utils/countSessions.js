/** Returns the number of sessions of all profiles together. */
export function countSessions(profiles) {
  return profiles.reduce((total, { sessionCount }) => total + sessionCount, 0);
}
