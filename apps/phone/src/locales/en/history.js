export default {
  synced: 'Synced',
  week: {
    title: 'This week',
    sessions_one: 'Session',
    sessions_other: 'Sessions',
    hourUnit: 'h',
    swings_one: 'Swing',
    swings_other: 'Swings',
    playedDays_zero: 'No play yet this week',
    playedDays: 'Played on {{days}}',
  },
  health: {
    title: 'Count squash as a workout',
    body: 'Add your sessions to your health app, with heart rate and calories.',
    action: 'Set it up',
  },
  backup: {
    title: 'Back up your history',
    body: 'It has grown past the 25 MB that Android backs up by itself, so Android can’t bring all of it back if this phone is lost.',
    action: 'Make a backup',
  },
  empty: {
    title: 'The court is yours',
    message: 'Play a session on your watch to see it here.',
    otherPlayers: '$t(history:empty.message) Or choose another player above.',
  },
  delete: {
    title: 'Delete this session?',
    message: '{{title}} on {{date}} will be deleted for good, with its swings, scores and notes. A workout saved to your health app stays there.',
    success: 'Session deleted',
    failure: 'The session wasn’t deleted. Please try again.',
  },
};
