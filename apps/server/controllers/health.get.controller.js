import { runQuery } from '../lib/database.js';

export async function getHealth(request, response) {
  await runQuery(request.app.locals.pool, 'SELECT 1');
  response.json({ status: 'ok' });
}
