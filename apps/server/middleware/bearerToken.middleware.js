import { HttpError } from '../lib/httpError.js';
import { findUserByToken } from '../services/users.service.js';

/** Sets `response.locals.user` and `token` from the Authorization header, or throws a 401 error. */
export async function requireUser(request, response, next) {
  const token = request.get('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
  const user = token && await findUserByToken(request.app.locals.pool, token);
  if (!user) {
    response.set('WWW-Authenticate', 'Bearer');
    throw new HttpError(401, 'unauthorized', 'Authorization must be "Bearer" and a token from POST /anon');
  }
  response.locals.user = user;
  response.locals.token = token;
  next();
}
