import { generateKeyPairSync, randomUUID } from 'node:crypto';
import express from 'express';

const PURCHASES_PATH = '/androidpublisher/v3/applications/com.tinless.app/purchases';
const ACCESS_TOKEN = 'access-token';

/** The flags of queryPurchasesAsync for each state. A state without an entry is not listed. */
const DEVICE_FLAGS_BY_STATE = {
  ACTIVE: {},
  IN_GRACE_PERIOD: {},
  CANCELED: {},
  PENDING: { isPending: true },
  ON_HOLD: { isSuspended: true },
  PAUSED: { isSuspended: true },
};

/** The purchaseState of a one-time product. */
const PRODUCT_STATE_BY_STATE = { ACTIVE: 0, EXPIRED: 1, PENDING: 2 };

const SERVICE_ACCOUNT = {
  client_email: 'server@example.invalid',
  private_key: generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey.export({ type: 'pkcs8', format: 'pem' }),
};

export function sendGoogleError(response, code, reason) {
  response.status(code).json({ error: { code, message: reason, errors: [{ reason }] } });
}

function toTransaction(purchase) {
  return {
    transactionId: purchase.token,
    productId: purchase.productId,
    store: 'google',
    receipt: purchase.token,
    isPending: false,
    isSuspended: false,
    isFinished: purchase.isAcknowledged,
    ...DEVICE_FLAGS_BY_STATE[purchase.state],
  };
}

function toSubscriptionResource(purchase) {
  return {
    subscriptionState: `SUBSCRIPTION_STATE_${purchase.state}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${purchase.isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
    lineItems: [{ productId: purchase.productId, expiryTime: new Date(purchase.expiresAt) }],
    testPurchase: purchase.isSandbox ? {} : undefined,
  };
}

function toProductResource(purchase) {
  return {
    purchaseState: PRODUCT_STATE_BY_STATE[purchase.state],
    acknowledgementState: Number(purchase.isAcknowledged),
    purchaseType: purchase.isSandbox ? 0 : undefined,
  };
}

/** A stand-in for one Google Play account: its Developer API and its on-device purchase list. */
export function createGooglePlay() {
  const purchases = [];
  const findPurchase = (token) => purchases.find((purchase) => purchase.token === token);

  function createGetHandler(isSubscription, toResource) {
    return (request, response) => {
      const purchase = findPurchase(request.params.token);
      if (request.get('Authorization') !== `Bearer ${ACCESS_TOKEN}`) sendGoogleError(response, 401, 'authError');
      else if (purchase?.isSubscription !== isSubscription) sendGoogleError(response, 400, 'invalid');
      else if (purchase.isGone) sendGoogleError(response, 410, 'subscriptionPurchaseNoLongerAvailable');
      else response.json(toResource(purchase));
    };
  }

  function finishTransaction(token) {
    findPurchase(token).isAcknowledged = true;
  }

  const api = express.Router()
    .post('/token', (request, response) => response.json({ access_token: ACCESS_TOKEN, expires_in: 3600 }))
    .get(`${PURCHASES_PATH}/subscriptionsv2/tokens/:token`, createGetHandler(true, toSubscriptionResource))
    .get(`${PURCHASES_PATH}/products/:productId/tokens/:token`, createGetHandler(false, toProductResource))
    .post(/\/tokens\/(?<token>.+):acknowledge$/, (request, response) => {
      finishTransaction(request.params.token);
      response.status(204).end();
    });

  return {
    api,
    purchases,
    finishTransaction,
    createConfiguration: (writeFile) => (
      { google: { serviceAccountFile: writeFile(JSON.stringify(SERVICE_ACCOUNT)) } }
    ),
    listTransactions: () => purchases
      .filter(({ state }) => DEVICE_FLAGS_BY_STATE[state]).map(toTransaction),
    /** Takes the argument of TinlessBilling.purchaseOffer, with the purchase's initial fields. */
    addPurchase({ replacedReceipt, ...fields }) {
      if (replacedReceipt) {
        Object.assign(findPurchase(replacedReceipt), { state: 'EXPIRED', expiresAt: Date.now() });
      }
      purchases.push({ token: randomUUID(), isAcknowledged: false, ...fields });
      return toTransaction(purchases.at(-1));
    },
  };
}
