// A generated Unassigned profile has the id of its first session, and skillLevelUpdatedAt = 0 until
// its level is edited. Any other profile with that name was created by the user.
export default [
  "ALTER TABLE profiles ADD COLUMN kind TEXT NOT NULL DEFAULT 'student'",
  `UPDATE profiles SET kind = 'unassigned' WHERE name = 'Unassigned' AND (
    skillLevelUpdatedAt = 0
    OR id IN (SELECT id FROM sessions UNION SELECT sessionId FROM tombstones)
  )`,
  "UPDATE profiles SET kind = 'owner' WHERE id = 'owner'",
];
