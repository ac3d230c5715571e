import { summarizeEntitlement } from '../lib/entitlement.js';
import { refreshDuePurchases } from '../services/entitlement.refresh.service.js';
import { findUserByToken } from '../services/users.service.js';

export async function getEntitlement(request, response) {
  const { pool, purchaseVerifiers } = request.app.locals;
  const { user, token } = response.locals;
  const dueCount = await refreshDuePurchases({ pool, purchaseVerifiers }, user.purchases);
  const { purchases } = dueCount > 0 ? await findUserByToken(pool, token) : user;
  response.json(summarizeEntitlement(purchases, Date.now()));
}
