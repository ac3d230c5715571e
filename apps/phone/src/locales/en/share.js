export default {
  title: 'Share',
  size: { label: 'Card size', post: 'Post', story: 'Story' },
  showNames: 'Show names',
  send: 'Share card',
  failed: 'The card couldn’t be shared. Please try again.',
  result: { won: 'Match won', lost: 'Match lost', unfinished: 'Unfinished match' },
  swingQuality: 'Swing quality out of 100',
  minutesOnCourt_one: 'Minute on court',
  minutesOnCourt_other: 'Minutes on court',
  gradeShare: {
    green: '{{percent}}% best',
    yellow: '{{percent}}% good',
    red: '{{percent}}% needs work',
  },
  pointsWon: 'Points won',
  rallies: 'Rallies',
};
