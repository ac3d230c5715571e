/** Advice by shot type and fault: a wrist cue, a beginner's fundamental and a refinement. */
export default {
  serve: {
    routine: 'Serve ten from each box to the side wall, just behind the receiver’s box.',
    backswing: {
      cue: 'Racket back, then toss',
      fundamental: 'Take the racket back before you toss the ball.',
      refinement: 'Set a full backswing before the toss: it is the one shot for which you have all the time you want.',
    },
    smoothness: {
      cue: 'Toss, then swing',
      fundamental: 'Have the racket up before you toss, then swing in one easy movement.',
      refinement: 'Put the toss in the same spot, an arm and racket away, so that you never adjust mid-swing.',
    },
    followThrough: {
      cue: 'Finish at your target',
      fundamental: 'Let the racket carry on towards the middle of the front wall.',
      refinement: 'Extend through the ball and let the finish carry your first step to the T.',
    },
    tooSlow: {
      cue: 'Serve to the back',
      fundamental: 'Step towards the front wall as you swing, so that the ball carries to the back.',
      refinement: 'Move your weight onto the front foot, so that the serve reaches the side wall beyond the receiver’s volley.',
    },
  },
  drive: {
    routine: 'Hit solo sets of twenty, each landing behind the service box.',
    smoothness: {
      cue: 'Racket up early',
      fundamental: 'Lift your racket as you move to the ball, then swing once.',
      refinement: 'Complete your backswing before the front foot lands, so that the downswing is one movement.',
    },
    followThrough: {
      cue: 'Swing down the wall',
      fundamental: 'Keep swinging after the hit, until the racket points at the front wall.',
      refinement: 'Stay side-on and send the racket head along the side wall before you push back to the T.',
    },
    tooSlow: {
      cue: 'Turn your shoulders',
      fundamental: 'Turn your shoulders to face the side wall, then step into the shot.',
      refinement: 'Coil the shoulders and lead with the elbow, so that the racket head is fastest at the ball.',
    },
  },
  crossCourt: {
    routine: 'Play boast and cross-court with a partner, aiming for the side wall behind the short line.',
    smoothness: {
      cue: 'Prepare like a drive',
      fundamental: 'Use your drive swing, and simply meet the ball a little further in front.',
      refinement: 'Prepare as for a straight drive and make the angle with an earlier contact, not a late flick.',
    },
    followThrough: {
      cue: 'Finish across court',
      fundamental: 'Let the racket follow the ball towards the middle of the front wall.',
      refinement: 'Swing out through the line of the shot to get the width that beats the volley.',
    },
    tooSlow: {
      cue: 'Get it past the T',
      fundamental: 'Step into the ball and swing firmly, so that it gets past your opponent.',
      refinement: 'Hold your shoulder turn longer, then release it, so that the ball passes the T before it can be cut off.',
    },
  },
  boast: {
    routine: 'Play boast and drive, counting the boasts that bounce twice before the far side wall.',
    smoothness: {
      cue: 'Same swing as a drive',
      fundamental: 'Turn towards the back corner and play your normal swing into the side wall.',
      refinement: 'Set the angle with your feet and shoulders, then swing as for a drive, with no late scoop.',
    },
    followThrough: {
      cue: 'Swing through the wall',
      fundamental: 'Keep the racket face open and swing up and through, towards the side wall.',
      refinement: 'Swing as if to the far front corner of the court next door, so that the ball carries above the tin.',
    },
    tooSlow: {
      cue: 'Hit up and through',
      fundamental: 'The side wall slows the ball, so bend your knees and swing firmly upwards.',
      refinement: 'Get low and accelerate through the ball: the side wall takes off the pace for you.',
    },
    tooFast: {
      cue: 'Let the boast die',
      fundamental: 'Swing a little softer, so that the ball stays near the front wall.',
      refinement: 'Take pace off, so that the ball dies at the front instead of sitting up off the third wall.',
    },
  },
  drop: {
    routine: 'Feed yourself at the short line and count how many of twenty stay within a racket’s width of the side wall.',
    backswing: {
      cue: 'Lift the racket first',
      fundamental: 'Lift the racket a little above the ball, so that you can stroke it instead of poking it.',
      refinement: 'Show a short backswing with the racket head above the ball, so that there is room to cut it.',
    },
    smoothness: {
      cue: 'Short and steady',
      fundamental: 'Reach out with your racket early and give the ball one gentle push.',
      refinement: 'Settle into the lunge first, then play one short, even stroke with a firm wrist.',
    },
    followThrough: {
      cue: 'Push through the ball',
      fundamental: 'Guide the ball: keep the racket moving towards the front wall after you touch it.',
      refinement: 'Push the racket through towards the front corner instead of jabbing at the ball.',
    },
    tooSlow: {
      cue: 'Keep the racket moving',
      fundamental: 'Be gentle but positive, and aim a racket’s width above the tin.',
      refinement: 'Keep the racket head moving and let an open face cut the pace off the ball.',
    },
    tooFast: {
      cue: 'Soft hands',
      fundamental: 'Loosen your grip and use a short backswing.',
      refinement: 'Shorten the backswing and open the face, so that the second bounce comes early.',
    },
  },
  lob: {
    routine: 'Play boast and lob, aiming for the side wall just under the out line.',
    backswing: {
      cue: 'Racket back and low',
      fundamental: 'Take the racket back and below the ball as you step in.',
      refinement: 'Prepare as you lunge, so that the lift comes from the whole arm and not from the wrist.',
    },
    smoothness: {
      cue: 'Get under it early',
      fundamental: 'Bend your knees, put the racket under the ball and lift in one movement.',
      refinement: 'Lunge in with the face already open and below the ball, so that the lift needs no flick.',
    },
    followThrough: {
      cue: 'Finish high',
      fundamental: 'Finish with the racket pointing high up the front wall.',
      refinement: 'Carry the racket up along the ball’s path to get the height that clears the volley.',
    },
    tooSlow: {
      cue: 'Lift it higher',
      fundamental: 'Swing up firmly and aim for the top of the front wall.',
      refinement: 'Drive up from the front leg, so that the ball peaks over the T and carries to the back.',
    },
    tooFast: {
      cue: 'Float it',
      fundamental: 'Swing slowly and let height do the work.',
      refinement: 'Slow the arm and open the face, so that the ball falls steeply and stays off the back wall.',
    },
  },
  volley: {
    routine: 'Volley straight to yourself from the short line, in sets of thirty.',
    backswing: {
      cue: 'Turn, racket up',
      fundamental: 'Turn your shoulders and lift the racket beside your head as the ball comes.',
      refinement: 'Turn your shoulders as you read the ball, so that even a short swing has something behind it.',
    },
    smoothness: {
      cue: 'Racket up on the T',
      fundamental: 'Wait on the T with your racket up, then give the ball one short punch.',
      refinement: 'Turn your shoulders as you read the ball, and keep the backswing short enough never to be rushed.',
    },
    followThrough: {
      cue: 'Punch through it',
      fundamental: 'Push the racket on towards the front wall after the hit.',
      refinement: 'Punch through the line of the shot instead of blocking, so that the volley reaches the back.',
    },
    tooSlow: {
      cue: 'Step into it',
      fundamental: 'Keep your wrist firm and step towards the ball.',
      refinement: 'Step across and meet the ball in front of your shoulder, with your weight behind it.',
    },
  },
  kill: {
    routine: 'Feed a high bounce at mid-court and kill it to bounce twice before the short line.',
    smoothness: {
      cue: 'Set, then strike',
      fundamental: 'Wait for an easy, high bounce, get balanced and swing once.',
      refinement: 'Set your feet with the racket high, then strike at the top of the bounce in one movement.',
    },
    followThrough: {
      cue: 'Hit down and through',
      fundamental: 'Swing down through the ball, towards a spot just above the tin.',
      refinement: 'Carry the racket head down and through the ball, so that the cut keeps it low.',
    },
    tooSlow: {
      cue: 'Snap the racket head',
      fundamental: 'Start with the racket high and swing down firmly.',
      refinement: 'Start high and turn the forearm through contact, so that the ball is past before it sits up.',
    },
  },
};
