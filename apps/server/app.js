import express from 'express';
import helmet from 'helmet';
import { rejectUnknownRoute, sendErrorResponse } from './middleware/errors.middleware.js';
import { DEFAULT_RATE_LIMITS } from './middleware/rateLimit.middleware.js';
import { createAnonRouter } from './routes/anon.routes.js';
import { createEntitlementRouter } from './routes/entitlement.routes.js';
import { createHealthRouter } from './routes/health.routes.js';

function disableCaching(request, response, next) {
  response.set('Cache-Control', 'no-store');
  next();
}

/**
 * Creates the Express app. `purchaseVerifiers` maps a store to its verifier (see lib/verifiers).
 * `trustedProxyCount` is the number of proxies that append to X-Forwarded-For.
 */
export function createApp({
  pool, purchaseVerifiers, trustedProxyCount = 0, rateLimits = DEFAULT_RATE_LIMITS,
}) {
  const app = express();
  app.locals.pool = pool;
  app.locals.purchaseVerifiers = purchaseVerifiers;
  // With false rather than 0, express-rate-limit reports a proxy that was not declared.
  app.set('trust proxy', trustedProxyCount || false);
  app.disable('etag');
  app.disable('x-powered-by');

  // Helmet's other headers protect HTML documents, and every response here is JSON.
  app.use(helmet.strictTransportSecurity(), helmet.xContentTypeOptions(), disableCaching);
  app.use('/entitlement', createEntitlementRouter(rateLimits));
  app.use('/anon', createAnonRouter(rateLimits));
  app.use('/health', createHealthRouter(rateLimits));
  app.use(rejectUnknownRoute, sendErrorResponse);
  return app;
}
