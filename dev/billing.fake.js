const STORAGE_KEY = 'fakeStoreAccount';
const DAY_MS = 24 * 60 * 60 * 1000;
const DURATION_MS_BY_PLAN = { monthly: 30 * DAY_MS, yearly: 365 * DAY_MS };
const PRICE_BY_PLAN = { monthly: 4.99, yearly: 29.99, lifetime: 79.99 };

function createTransaction(plan) {
  const nowMs = Date.now();
  return {
    purchaseId: `fake-${nowMs}-${Math.random().toString(36).slice(2)}`,
    plan,
    expiresAt: plan === 'lifetime' ? null : nowMs + DURATION_MS_BY_PLAN[plan],
    signedAt: nowMs,
  };
}

function isSubscription({ plan }) {
  return plan !== 'lifetime';
}

function isUnexpired({ expiresAt }) {
  return expiresAt === null || expiresAt > Date.now();
}

/** The receipt is the transaction as JSON, which only purchaseVerifier.fake.js accepts. */
function toPurchase({ storeState = 'purchased', ...transaction }) {
  return {
    plan: transaction.plan, store: 'google', receipt: JSON.stringify(transaction), storeState,
  };
}

/**
 * A stand-in for the store's billing, with controls for tests and the preview.
 * `storage` (synchronous, like localStorage) keeps the store account across reloads.
 * `ownedPlan` gives a new account that plan.
 */
export function createFakeBilling({ storage = null, ownedPlan = null } = {}) {
  const listeners = new Set();
  let purchaseOutcome = 'purchased';
  let isStoreAvailable = true;
  let account = JSON.parse(storage?.getItem(STORAGE_KEY) ?? 'null');

  function updateAccount(changes) {
    account = { ...account, ...changes };
    storage?.setItem(STORAGE_KEY, JSON.stringify(account));
  }

  function assertStoreAvailable() {
    if (!isStoreAvailable) throw new Error('The fake store is set to unavailable');
  }

  /** A new subscription replaces the current one. */
  function addTransaction(plan, storeState = 'purchased') {
    const transaction = { ...createTransaction(plan), storeState };
    const otherTransactions = account.transactions
      .filter((other) => !isSubscription(other) || !isSubscription(transaction));
    updateAccount({ transactions: [...otherTransactions, transaction], isOnDevice: true });
    return transaction;
  }

  function notifyListeners(transaction) {
    listeners.forEach((listener) => listener(toPurchase(transaction)));
  }

  function setStoreState(isSelected, storeState) {
    const selectedTransactions = account.transactions.filter(isSelected);
    const transactions = account.transactions.map((transaction) => (
      isSelected(transaction) ? { ...transaction, storeState } : transaction
    ));
    updateAccount({ transactions });
    selectedTransactions.forEach((transaction) => notifyListeners({ ...transaction, storeState }));
  }

  async function getOwnedPurchases() {
    assertStoreAvailable();
    return account.isOnDevice ? account.transactions.filter(isUnexpired).map(toPurchase) : [];
  }

  if (!account) {
    updateAccount({ transactions: [], deferredPlan: null, isOnDevice: true });
    if (ownedPlan) addTransaction(ownedPlan);
  }

  const billing = {
    getOwnedPurchases,
    async getPlans() {
      assertStoreAvailable();
      return Object.entries(PRICE_BY_PLAN).map(([plan, priceAmount]) => ({
        plan, displayPrice: `£${priceAmount}`, priceAmount, currencyCode: 'GBP',
      }));
    },
    async purchase(plan) {
      const kind = isStoreAvailable ? purchaseOutcome : 'failed';
      if (kind === 'purchased') return { kind, ...toPurchase(addTransaction(plan)) };
      if (kind === 'pending') return { kind, ...toPurchase(addTransaction(plan, 'pendingPayment')) };
      if (kind !== 'askToBuy') return { kind };
      updateAccount({ deferredPlan: plan });
      return { kind: 'pending' };
    },
    async restore() {
      assertStoreAvailable();
      updateAccount({ isOnDevice: true });
      return getOwnedPurchases();
    },
    onEntitlementChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    openSubscriptionManagement: async () => assertStoreAvailable(),
  };

  const controls = {
    /** Sets the `kind` of later purchases. 'askToBuy' is 'pending' with no listed transaction. */
    setPurchaseOutcome(outcome) {
      purchaseOutcome = outcome;
    },
    setStoreAvailable(isAvailable) {
      isStoreAvailable = isAvailable;
    },
    /** Delivers a purchase made outside the app, such as a redeemed code. */
    grantPlan(plan) {
      notifyListeners(addTransaction(plan));
    },
    approvePendingPurchase() {
      const { deferredPlan } = account;
      updateAccount({ deferredPlan: null });
      if (deferredPlan) controls.grantPlan(deferredPlan);
      setStoreState(({ storeState }) => storeState === 'pendingPayment', 'purchased');
    },
    suspendSubscription: () => setStoreState(isSubscription, 'suspended'),
    resumeSubscription: () => setStoreState(isSubscription, 'purchased'),
    /** Ends every purchase now. The newer receipts carry the change to the server. */
    expirePlan() {
      const endedTransactions = account.transactions.filter(isUnexpired).map((transaction) => ({
        ...transaction, expiresAt: Date.now() - 1, signedAt: transaction.signedAt + 1,
      }));
      updateAccount({ transactions: [] });
      endedTransactions.forEach(notifyListeners);
    },
    /** Empties the on-device list until Restore, as on a phone that has not yet synchronised. */
    clearDevicePurchases() {
      updateAccount({ isOnDevice: false });
    },
  };

  return { ...billing, ...controls };
}
