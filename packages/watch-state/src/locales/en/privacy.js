export default {
  title: 'Privacy',
  summary: 'Tinless has no accounts, adverts or trackers. This watch sends nothing to our server.',
  heading: {
    sensors: 'WHAT IT READS', storage: 'WHERE IT GOES', health: 'HEALTH', deleting: 'DELETING',
  },
  body: {
    sensors: 'Wrist motion, heart rate and calories, only while you play, to grade your swings and record your workout.',
    storage: 'A session stays on this watch until Tinless on your phone has it. The watch also keeps your players’ and recent opponents’ names, and what it has learned of each player’s swing.',
    health: 'With your permission, your own sessions are saved as workouts in your health app. A student’s never are.',
    deleting: 'Remove Tinless from this watch to delete all that it keeps here. For questions, use the support link on the app’s store page.',
  },
};
