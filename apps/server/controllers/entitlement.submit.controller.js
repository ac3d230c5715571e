import { summarizeEntitlement } from '../lib/entitlement.js';
import { submitReceipt } from '../services/entitlement.submit.service.js';
import { findUserByToken } from '../services/users.service.js';

export async function submitPurchase(request, response) {
  const { pool, purchaseVerifiers } = request.app.locals;
  const { user, token } = response.locals;
  await submitReceipt({ pool, purchaseVerifiers }, user.id, request.body);
  const { purchases } = await findUserByToken(pool, token);
  response.json(summarizeEntitlement(purchases, Date.now()));
}
