/** Row limits of one session. 30,000 swings is one every 1.2 s for ten hours. */
export const SESSION_LIMITS = {
  swingCount: 30000,
  pointCount: 5000,
  tipCount: 20,
  heartRateSampleCount: 600,
};
