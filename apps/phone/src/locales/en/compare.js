export default {
  title: 'Compare',
  empty: {
    title: 'Nothing to compare yet',
    message: 'Play one more session on your watch, then see the two side by side.',
  },
  side: { earlier: 'Earlier session', later: 'Later session' },
  changeHint: 'Chooses another session',
  picker: { title: 'Choose a session', player: 'Player', empty: 'This player has no other sessions.' },
  metric: {
    qualityScore: 'Quality',
    avgSpeed: 'Swing speed, {{speedUnitLabel}}',
    consistency: 'Consistency',
    greenPercent: 'Green swings, %',
    smoothnessScore: '$t(terms:component.smoothnessScore)',
    speedScore: 'Speed score',
    followThroughScore: '$t(terms:component.followThroughScore)',
    swingCount: 'Swings',
    durationMinutes: 'Duration, min',
    avgHeartRate: 'Heart rate, bpm',
    calories: 'Energy, kcal',
  },
  spokenValues: '{{label}}: {{earlierValue}}, then {{laterValue}}',
  shots: 'Shot by shot',
  shotMetric: 'Compare shots by',
  technique: 'Technique',
  effort: 'Effort',
  biggestChange: {
    title: 'Biggest change: {{shots}}',
    up: {
      smoothnessScore: 'Quality rose from {{earlierValue}} to {{laterValue}}, led by a smoother swing.',
      speedScore: 'Quality rose from {{earlierValue}} to {{laterValue}}, led by better-judged pace.',
      followThroughScore: 'Quality rose from {{earlierValue}} to {{laterValue}}, led by a fuller follow-through.',
    },
    down: {
      smoothnessScore: 'Quality fell from {{earlierValue}} to {{laterValue}}, led by a less smooth swing.',
      speedScore: 'Quality fell from {{earlierValue}} to {{laterValue}}, led by pace that was off your usual.',
      followThroughScore: 'Quality fell from {{earlierValue}} to {{laterValue}}, led by a shorter follow-through.',
    },
  },
  noChange: {
    title: 'No shot stands out',
    body: 'Each shot held its quality, or wasn’t played enough in both sessions to tell.',
  },
  noSwings: {
    title: 'No swings to compare',
    body: 'Form needs swings in both sessions. Tap a session above to choose another.',
  },
};
