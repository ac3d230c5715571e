import { HttpError } from '../lib/httpError.js';
import { logError } from '../lib/logger.js';

export function rejectUnknownRoute() {
  throw new HttpError(404, 'notFound', 'No endpoint has this method and path');
}

/** Sends every failure as `{ code, message }`. Only an HttpError's message reaches the client. */
export function sendErrorResponse(error, request, response, next) {
  if (response.headersSent) {
    next(error);
  } else if (error instanceof HttpError) {
    response.status(error.status).json({ code: error.code, message: error.message });
  } else {
    logError('A request failed unexpectedly', error);
    response.status(500).json({ code: 'internalError', message: 'The request failed; retry later' });
  }
}
