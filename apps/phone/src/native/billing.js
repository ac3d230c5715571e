import { PLANS, PRODUCT_ID_BY_PLAN } from '@tinless/core';
import pTimeout from 'p-timeout';
import { NativeEventEmitter, NativeModules } from 'react-native';

const { TinlessBilling } = NativeModules;

const PLAN_BY_PRODUCT_ID = new Map(PLANS.map((plan) => [PRODUCT_ID_BY_PLAN[plan], plan]));

/** Bounds the queries before the store's sheet opens. The sheet itself has no timeout. */
const QUERY_TIMEOUT_MS = 20000;

function toProduct(plan) {
  return { productId: PRODUCT_ID_BY_PLAN[plan], isSubscription: plan !== 'lifetime' };
}

function isKnownProduct({ productId }) {
  return PLAN_BY_PRODUCT_ID.has(productId);
}

function getStoreState({ isPending, isSuspended }) {
  if (isSuspended) return 'suspended';
  return isPending ? 'pendingPayment' : 'purchased';
}

/** The paywall states one price for a plan, so a trial or a discount is never selected. */
function findStandardOffer(offers, plan) {
  return offers.find(({ productId, isPromotional }) => (
    productId === PRODUCT_ID_BY_PLAN[plan] && !isPromotional
  ));
}

/** Returns the transaction of the other subscription, which a purchase of plan must replace. */
function findReplacedTransaction(transactions, plan) {
  if (plan === 'lifetime') return undefined;
  const otherPlan = plan === 'yearly' ? 'monthly' : 'yearly';
  return transactions.find(({ productId }) => productId === PRODUCT_ID_BY_PLAN[otherPlan]);
}

async function getPlans() {
  const offers = await TinlessBilling.getOffers(PLANS.map(toProduct));
  return PLANS.flatMap((plan) => {
    const offer = findStandardOffer(offers, plan);
    if (!offer) return [];
    const { displayPrice, priceAmount, currencyCode } = offer;
    return {
      plan, displayPrice, priceAmount, currencyCode,
    };
  });
}

/** Returns the argument of TinlessBilling.purchaseOffer for plan. */
async function createPurchaseRequest(plan) {
  const product = toProduct(plan);
  const [offers, transactions] = await pTimeout(
    Promise.all([TinlessBilling.getOffers([product]), TinlessBilling.getTransactions()]),
    { milliseconds: QUERY_TIMEOUT_MS },
  );
  const offer = findStandardOffer(offers, plan);
  if (!offer) throw new Error(`The store has no standard offer for plan ${plan}`);
  const replacedTransaction = findReplacedTransaction(transactions, plan);
  return {
    ...product,
    offerToken: offer.offerToken,
    replacedProductId: replacedTransaction?.productId ?? null,
    replacedReceipt: replacedTransaction?.receipt ?? null,
  };
}

/** Creates the Billing adapter. A purchase is `{ plan, store, receipt, storeState }`. */
export function createBilling(logError) {
  /**
   * Returns the purchase of transaction, and finishes it when it is paid. Google refunds an
   * unfinished transaction after three days, so this does not wait for the server.
   */
  function acceptTransaction(transaction) {
    const { productId, store, receipt } = transaction;
    const storeState = getStoreState(transaction);
    if (storeState === 'purchased' && !transaction.isFinished) {
      TinlessBilling.finishTransaction(transaction.transactionId)
        .catch((error) => logError('billing.finishTransaction', error));
    }
    return {
      plan: PLAN_BY_PRODUCT_ID.get(productId), store, receipt, storeState,
    };
  }

  const acceptTransactions = (list) => list.filter(isKnownProduct).map(acceptTransaction);

  async function getOwnedPurchases() {
    return acceptTransactions(await TinlessBilling.getTransactions());
  }

  async function runPurchase(plan) {
    const request = await createPurchaseRequest(plan);
    const { outcome, transactions } = await TinlessBilling.purchaseOffer(request);
    if (outcome === 'cancelled' || outcome === 'pending') return { kind: outcome };

    const purchases = outcome === 'alreadyOwned' ? await getOwnedPurchases() : acceptTransactions(transactions);
    const purchase = purchases.find((candidate) => candidate.plan === plan);
    if (purchase) return { kind: purchase.storeState === 'purchased' ? 'purchased' : 'pending', ...purchase };
    // The App Store changes plan at the next renewal, and returns the current transaction.
    if (transactions.some(({ productId }) => productId === request.replacedProductId)) {
      return { kind: 'scheduled' };
    }
    throw new Error(`Outcome ${outcome} has no transaction for plan ${plan}`);
  }

  return {
    getPlans,
    getOwnedPurchases,
    /**
     * Resolves to `{ kind }`, with the purchase's fields when the store lists one. kind is
     * 'purchased', 'pending', 'scheduled', 'cancelled' or 'failed'.
     */
    async purchase(plan) {
      try {
        return await runPurchase(plan);
      } catch (error) {
        logError('billing.purchase', error);
        return { kind: 'failed' };
      }
    },
    async restore() {
      await TinlessBilling.syncTransactions();
      return getOwnedPurchases();
    },
    /** Calls listener with each purchase made outside the app. Returns the unsubscribe function. */
    onEntitlementChange(listener) {
      const subscription = new NativeEventEmitter(TinlessBilling).addListener('transactionUpdated', (transaction) => {
        if (isKnownProduct(transaction)) listener(acceptTransaction(transaction));
      });
      return () => subscription.remove();
    },
    openSubscriptionManagement: () => TinlessBilling.openSubscriptionManagement(),
  };
}
