/** The words of a focus, by measurement. A suffix is the i18next context of one shot type. */
export const focus = {
  backswingDegrees: {
    title: 'Prepare your {{shot}}',
    cue: 'Racket back early',
    goal: 'Have the racket back and ready before the ball arrives.',
  },
  hesitationPercent: {
    title: 'Smooth out your {{shot}}',
    cue: 'One smooth swing',
    goal: 'Get set first, then swing down to the ball in one movement.',
  },
  faceRotationDegrees: {
    title: 'More forearm in your {{shot}}',
    cue: 'Turn the forearm',
    goal: 'Keep your grip relaxed, and let the forearm turn through the ball.',
  },
  followThroughDegrees: {
    title: 'Finish your {{shot}}',
    cue: 'Finish to the front wall',
    cue_boast: 'Finish to the side wall',
    cue_lob: 'Finish up the front wall',
    goal: 'Let the racket carry on to the front wall, and no further, before you move.',
    goal_boast: 'Let the racket follow the ball to the side wall, and no further, before you move.',
    goal_lob: 'Finish with the racket pointing high up the front wall.',
    goal_serve: 'Let the racket carry on towards your target before you move.',
  },
  peakSpeed: {
    title: 'Find the pace of your {{shot}}',
    cue: 'Same pace every time',
    goal: 'Pick a spot for the second bounce, and swing just hard enough to reach it.',
  },
};

/** How to repeat each shot. A drill names every swing after its shot, so none mixes two. */
export const drillSetup = {
  serve: 'Serve from each box in turn.',
  drive: 'Hit straight from behind the service box.',
  crossCourt: 'Hit across court to a partner, or from a hand feed.',
  boast: 'Boast from the back corner, off a partner’s drive or a hand feed.',
  drop: 'Feed the ball by hand at the short line.',
  lob: 'Lob from the front corner, off a partner’s boast or a hand feed.',
  volley: 'Volley straight to yourself from the short line.',
  kill: 'Feed a high bounce by hand at mid-court.',
};
