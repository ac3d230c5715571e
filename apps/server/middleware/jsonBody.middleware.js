import express from 'express';
import * as v from 'valibot';
import { HttpError } from '../lib/httpError.js';

/** Room for a receipt of MAX_RECEIPT_LENGTH. */
const MAX_BODY_BYTES = 16 * 1024;

const parseJson = express.json({ limit: MAX_BODY_BYTES, inflate: false, type: () => true });

function createTooLargeError() {
  return new HttpError(413, 'bodyTooLarge', `The body must be at most ${MAX_BODY_BYTES} bytes`);
}

function toHttpError(parserError) {
  return parserError.type === 'entity.too.large'
    ? createTooLargeError()
    : new HttpError(400, 'invalidBody', 'The body must be an uncompressed JSON object in UTF-8');
}

/** Parses the body as JSON whatever its Content-Type, so that MAX_BODY_BYTES always applies. */
export function parseJsonBody(request, response, next) {
  // The parser would wait for the whole upload before rejecting it.
  if (Number(request.get('Content-Length')) > MAX_BODY_BYTES) throw createTooLargeError();
  parseJson(request, response, (error) => next(error && toHttpError(error)));
}

/** Creates middleware that replaces the body with the output of `schema`, or throws a 400 error. */
export function createBodyValidator(schema) {
  return (request, response, next) => {
    const result = v.safeParse(schema, request.body, { abortEarly: true });
    if (!result.success) {
      const [issue] = result.issues;
      throw new HttpError(400, 'invalidBody', `${v.getDotPath(issue) ?? 'body'}: ${issue.message}`);
    }
    request.body = result.output;
    next();
  };
}
