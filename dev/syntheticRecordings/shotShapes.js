/**
 * How each shot is played at its best, from coaching descriptions. Angles are in degrees:
 * backswing and followThrough are the forearm's heading before and after contact, elevations are
 * its angle above the horizontal at the top, at contact and at the finish, and roll is how far it
 * turns about its own axis. downswingMs sets the speed.
 */
export const SHOT_SHAPES = {
  serve: {
    backswing: 110, followThrough: 110, elevations: [25, 35, -10], roll: 110, downswingMs: 155,
  },
  drive: {
    backswing: 95, followThrough: 135, elevations: [15, -30, -10], roll: 80, downswingMs: 118,
  },
  crossCourt: {
    backswing: 125, followThrough: 145, elevations: [25, -25, -10], roll: 160, downswingMs: 150,
  },
  boast: {
    backswing: 85, followThrough: 100, elevations: [0, -25, -15], roll: 10, downswingMs: 130,
  },
  drop: {
    backswing: 60, followThrough: 70, elevations: [-15, -35, -35], roll: 120, downswingMs: 175,
  },
  lob: {
    backswing: 75, followThrough: 75, elevations: [-25, -40, 25], roll: 110, downswingMs: 175,
  },
  volley: {
    backswing: 65, followThrough: 100, elevations: [45, 35, 10], roll: 90, downswingMs: 88,
  },
  kill: {
    backswing: 110, followThrough: 115, elevations: [45, -5, -65], roll: 130, downswingMs: 102,
  },
};
