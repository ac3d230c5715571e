import { PLANS, PRODUCT_ID_BY_PLAN } from '@tinless/core';
import { NativeEventEmitter, NativeModules } from 'react-native';
import { subscribeToForeground } from '../utils/subscribeToForeground.js';

const { TinlessBilling } = NativeModules;

const PLAN_BY_PRODUCT_ID = new Map(PLANS.map((plan) => [PRODUCT_ID_BY_PLAN[plan], plan]));

function toProduct(plan) {
  return { productId: PRODUCT_ID_BY_PLAN[plan], isSubscription: plan !== 'lifetime' };
}

function toPurchase({ productId, store, receipt }) {
  return { plan: PLAN_BY_PRODUCT_ID.get(productId), store, receipt };
}

function isPaidPlan({ productId, isPending }) {
  return PLAN_BY_PRODUCT_ID.has(productId) && !isPending;
}

/** The paywall states one price for a plan, so a trial or a discount is never selected. */
function findStandardOffer(offers, plan) {
  return offers.find(({ productId, isPromotional }) => (
    productId === PRODUCT_ID_BY_PLAN[plan] && !isPromotional
  ));
}

/**
 * Tells the store that the plan was delivered, without waiting for its answer or for our server.
 * Google refunds an unfinished transaction after three days, so onEntitlementChange retries.
 */
function acceptTransaction(transaction) {
  if (!transaction.isFinished) {
    TinlessBilling.finishTransaction(transaction.transactionId).catch(() => {});
  }
  return toPurchase(transaction);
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

async function getOwnedPurchases() {
  return (await TinlessBilling.getTransactions()).filter(isPaidPlan).map(acceptTransaction);
}

async function runPurchase(plan) {
  const product = toProduct(plan);
  const offer = findStandardOffer(await TinlessBilling.getOffers([product]), plan);
  if (!offer) return { kind: 'failed' };

  const result = await TinlessBilling.purchaseOffer({ ...product, offerToken: offer.offerToken });
  if (['cancelled', 'pending'].includes(result.outcome)) return { kind: result.outcome };

  const transactions = result.outcome === 'alreadyOwned'
    ? await TinlessBilling.getTransactions()
    : result.transactions;
  const transaction = transactions.find(({ productId }) => productId === product.productId);
  if (!transaction) return { kind: 'failed' };
  if (transaction.isPending) return { kind: 'pending' };
  return { kind: 'purchased', ...acceptTransaction(transaction) };
}

async function restorePurchases() {
  await TinlessBilling.syncTransactions();
  return getOwnedPurchases();
}

/** Reports purchases made outside purchase(), including those made while the app was closed. */
function onEntitlementChange(listener) {
  function reportTransaction(transaction) {
    if (isPaidPlan(transaction)) listener(acceptTransaction(transaction));
  }

  async function reportUnfinishedTransactions() {
    // An unavailable store is asked again on the next return to the foreground.
    const transactions = await TinlessBilling.getTransactions().catch(() => []);
    transactions.filter(({ isFinished }) => !isFinished).forEach(reportTransaction);
  }

  const subscription = new NativeEventEmitter(TinlessBilling)
    .addListener('transactionUpdated', reportTransaction);
  const unsubscribeFromForeground = subscribeToForeground(reportUnfinishedTransactions);
  reportUnfinishedTransactions();
  return () => {
    subscription.remove();
    unsubscribeFromForeground();
  };
}

export const billing = {
  getPlans,
  purchase: (plan) => runPurchase(plan).catch(() => ({ kind: 'failed' })),
  restore: restorePurchases,
  getOwnedPurchases,
  onEntitlementChange,
  openSubscriptionManagement: () => TinlessBilling.openSubscriptionManagement(),
};
