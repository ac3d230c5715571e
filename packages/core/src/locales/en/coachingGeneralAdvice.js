/** Advice by fault, for a swing of unclear type and for a shot with no advice of its own. */
export default {
  backswing: {
    cue: 'Racket up and back',
    fundamental: 'Take the racket up beside your head while you move to the ball.',
    refinement: 'Turn your shoulders and set the racket high on your first step, so that it is ready when you arrive.',
  },
  smoothness: { cue: 'One smooth swing' },
  rotation: {
    cue: 'Turn the forearm',
    fundamental: 'Relax your grip and let your forearm turn through the ball, as in a throw.',
    refinement: 'Start down with the elbow leading and the face open, then let the forearm turn the racket head through the ball.',
  },
  followThrough: { cue: 'Swing through the ball' },
  longFollowThrough: {
    cue: 'Finish up, not around',
    fundamental: 'Finish towards the front wall and let your elbow bend. A swing that wraps around you can hit your opponent.',
    refinement: 'Hold your shoulders side-on and let the elbow fold, so that the racket finishes upwards and clear of your opponent.',
  },
  tooSlow: { cue: 'Commit to the shot' },
  tooFast: { cue: 'Take some pace off' },
};
