import sessions from './001_sessions.js';
import progress from './002_progress.js';
import sync from './003_sync.js';
import focus from './004_focus.js';
import dropStoredTotals from './005_drop_stored_totals.js';
import seenAchievements from './006_seen_achievements.js';
import profileKind from './007_profile_kind.js';
import editTimes from './008_edit_times.js';
import sessionDetails from './009_session_details.js';
import swingMeasurements from './010_swing_measurements.js';
import pointKinds from './011_point_kinds.js';
import totalsIndexes from './012_totals_indexes.js';

/** Item N holds the statements that take user_version from N to N + 1. Append only. */
export const MIGRATIONS = [
  sessions,
  progress,
  sync,
  focus,
  dropStoredTotals,
  seenAchievements,
  profileKind,
  editTimes,
  sessionDetails,
  swingMeasurements,
  pointKinds,
  totalsIndexes,
];
