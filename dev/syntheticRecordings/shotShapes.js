/**
 * How each shot is played at its best, from coaching descriptions. Angles are in degrees:
 * backswing and followThrough are the forearm's heading before and after contact, elevations are
 * its angle above the horizontal at the top, at contact and at the finish, and roll is how far it
 * turns about its own axis. downswingMs sets the speed.
 */
export const SHOT_SHAPES = {
  serve: {
    backswing: 110, followThrough: 110, elevations: [20, 30, -15], roll: 110, downswingMs: 155,
  },
  drive: {
    backswing: 88, followThrough: 135, elevations: [20, -30, -10], roll: 80, downswingMs: 108,
  },
  crossCourt: {
    backswing: 125, followThrough: 145, elevations: [25, -25, -10], roll: 125, downswingMs: 150,
  },
  boast: {
    backswing: 62, followThrough: 100, elevations: [-10, -30, -20], roll: 25, downswingMs: 88,
  },
  drop: {
    backswing: 60, followThrough: 70, elevations: [-15, -35, -35], roll: 110, downswingMs: 180,
  },
  lob: {
    backswing: 75, followThrough: 75, elevations: [-25, -40, 25], roll: 100, downswingMs: 180,
  },
  volley: {
    backswing: 60, followThrough: 90, elevations: [45, 30, 5], roll: 90, downswingMs: 80,
  },
  kill: {
    backswing: 110, followThrough: 115, elevations: [45, -10, -55], roll: 130, downswingMs: 102,
  },
};
