import { Router } from 'express';
import { getHealth } from '../controllers/health.get.controller.js';
import { createRateLimiter } from '../middleware/rateLimit.middleware.js';

export function createHealthRouter(rateLimits) {
  const router = Router();
  router.get('/', createRateLimiter(rateLimits.getHealth), getHealth);
  return router;
}
