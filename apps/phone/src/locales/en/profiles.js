export default {
  name: {
    label: 'Name',
    problem: {
      length: 'Enter a name of 1 to {{maxLength}} characters.',
      duplicate: 'Another player has this name. Add an initial to tell them apart on the watch.',
    },
  },
  level: {
    heading: 'Level',
    description: {
      beginner: 'Encouragement and the basics',
      intermediate: 'Tips to refine each shot',
      advanced: 'The toughest targets and full figures',
    },
  },
  create: {
    title: 'Add a player',
    submit: 'Add player',
    success: '{{name}} added',
    tipTitle: 'Lend them your watch',
    tipBody: 'Pick their name on the watch before they play. Their sessions stay apart from yours, and out of your health app.',
  },
  edit: { playHeading: 'On court', viewHistory: 'View history' },
  unassigned: {
    title: 'Sessions without a player',
    body: 'They arrived for a player who isn’t on this phone. Open each one to move it, or change this name to keep them together.',
  },
  style: {
    action: 'Reset learned style',
    learnedFrom_zero: 'Nothing learned yet',
    learnedFrom_one: 'Learned from {{count, number}} swing',
    learnedFrom_other: 'Learned from {{count, number}} swings',
    title: 'Reset learned style?',
    message: 'The watch forgets this player’s usual speeds and shots, and starts learning again. Past sessions keep their grades.',
    confirm: 'Reset',
    success: 'Learned style reset',
  },
  delete: {
    action: 'Delete player',
    title: 'Delete {{name}}?',
    message_zero: 'They have no sessions. Their name will leave the watch too.',
    message_one: 'Their {{count, number}} session and their achievements will be deleted too. This can’t be undone.',
    message_other: 'Their {{count, number}} sessions and their achievements will be deleted too. This can’t be undone.',
    success: '{{name}} deleted',
    failure: '{{name}} wasn’t deleted. Please try again.',
  },
};
