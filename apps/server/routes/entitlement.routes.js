import { purchaseRequestSchema } from '@tinless/core';
import { Router } from 'express';
import { getEntitlement } from '../controllers/entitlement.get.controller.js';
import { submitPurchase } from '../controllers/entitlement.submit.controller.js';
import { requireUser } from '../middleware/bearerToken.middleware.js';
import { createBodyValidator, parseJsonBody } from '../middleware/jsonBody.middleware.js';
import { createRateLimiter } from '../middleware/rateLimit.middleware.js';

export function createEntitlementRouter(rateLimits) {
  const router = Router();
  router.get('/', createRateLimiter(rateLimits.getEntitlement), requireUser, getEntitlement);
  router.post(
    '/',
    createRateLimiter(rateLimits.submitPurchase),
    parseJsonBody,
    requireUser,
    createBodyValidator(purchaseRequestSchema),
    submitPurchase,
  );
  return router;
}
