import { rateLimit } from 'express-rate-limit';
import { HttpError } from '../lib/httpError.js';

const WINDOW_MS = 60 * 1000;

/** Requests a minute from one address. A club's Wi-Fi puts many phones behind one. */
export const DEFAULT_RATE_LIMITS = {
  issueCredentials: 20,
  getEntitlement: 120,
  submitPurchase: 20,
  getHealth: 600,
};

/** Creates middleware that sends 429 past `limit` requests a minute. Counts stay in memory. */
export function createRateLimiter(limit) {
  return rateLimit({
    windowMs: WINDOW_MS,
    limit,
    standardHeaders: 'draft-7',
    legacyHeaders: false,
    // This check would write a malformed client address to the log.
    validate: { ip: false },
    handler: (request, response, next) => {
      next(new HttpError(429, 'rateLimited', `The limit is ${limit} requests a minute from one address`));
    },
  });
}
