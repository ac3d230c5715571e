import { Router } from 'express';
import { issueCredentials } from '../controllers/anon.create.controller.js';
import { parseJsonBody } from '../middleware/jsonBody.middleware.js';
import { createRateLimiter } from '../middleware/rateLimit.middleware.js';

export function createAnonRouter(rateLimits) {
  const router = Router();
  router.post('/', createRateLimiter(rateLimits.issueCredentials), parseJsonBody, issueCredentials);
  return router;
}
