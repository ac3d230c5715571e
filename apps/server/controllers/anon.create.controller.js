import { createAnonymousUser } from '../services/users.service.js';

export async function issueCredentials(request, response) {
  response.status(201).json(await createAnonymousUser(request.app.locals.pool));
}
