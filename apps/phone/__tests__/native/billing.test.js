import { DeviceEventEmitter } from 'react-native';
import { createNativeError, PHONE_ARGUMENTS, PHONE_MESSAGES } from '../../../../test/factories/androidMessages.js';
import { TinlessBilling } from '../support/nativeModules.js';
import { createBilling } from '../../src/native/billing.js';

const { offer: OFFER, transaction: TRANSACTION } = PHONE_MESSAGES;
const TRIAL_OFFER = { ...OFFER, isPromotional: true, offerToken: 'trial-token' };
const PENDING_TRANSACTION = { ...TRANSACTION, isPending: true };
const MONTHLY_TRANSACTION = { ...TRANSACTION, productId: 'tinless.pro.monthly', receipt: 'monthly-token' };
const PURCHASE = {
  plan: 'yearly', store: 'google', receipt: 'purchase-token', storeState: 'purchased',
};
const STORE_ERROR = createNativeError('BillingException', 'Google Play Billing returned code 3: unavailable');

const logError = jest.fn();
const billing = createBilling(logError);

beforeEach(() => logError.mockClear());

function setPurchaseResult(outcome, transactions = []) {
  TinlessBilling.purchaseOffer.mockResolvedValue({ outcome, transactions });
}

describe('getPlans', () => {
  it('asks for two subscriptions and a one-time product', async () => {
    await billing.getPlans();

    expect(TinlessBilling.getOffers).toHaveBeenCalledWith([
      { productId: 'tinless.pro.monthly', isSubscription: true },
      { productId: 'tinless.pro.yearly', isSubscription: true },
      { productId: 'tinless.pro.lifetime', isSubscription: false },
    ]);
  });

  it('returns the plans that the store sells, with its prices', async () => {
    expect(await billing.getPlans()).toEqual([{
      plan: 'yearly', displayPrice: '£29.99', priceAmount: 29.99, currencyCode: 'GBP',
    }]);
  });

  it('rejects when the store is unavailable', async () => {
    TinlessBilling.getOffers.mockRejectedValue(STORE_ERROR);

    await expect(billing.getPlans()).rejects.toBe(STORE_ERROR);
  });
});

describe('purchase', () => {
  it('buys the base plan, not a trial', async () => {
    TinlessBilling.getOffers.mockResolvedValue([TRIAL_OFFER, OFFER]);

    await billing.purchase('yearly');

    expect(TinlessBilling.purchaseOffer).toHaveBeenCalledWith(PHONE_ARGUMENTS.offerToPurchase);
  });

  it('replaces the monthly subscription with the yearly one', async () => {
    TinlessBilling.getTransactions.mockResolvedValue([MONTHLY_TRANSACTION]);

    await billing.purchase('yearly');

    expect(TinlessBilling.purchaseOffer.mock.lastCall[0])
      .toMatchObject({ replacedProductId: 'tinless.pro.monthly', replacedReceipt: 'monthly-token' });
  });

  it('replaces no subscription with the lifetime plan', async () => {
    TinlessBilling.getOffers.mockResolvedValue([{ ...OFFER, productId: 'tinless.pro.lifetime' }]);
    TinlessBilling.getTransactions.mockResolvedValue([MONTHLY_TRANSACTION, TRANSACTION]);

    await billing.purchase('lifetime');

    expect(TinlessBilling.purchaseOffer.mock.lastCall[0]).toMatchObject({ replacedReceipt: null });
  });

  it('is scheduled when the store returns the current subscription', async () => {
    TinlessBilling.getTransactions.mockResolvedValue([MONTHLY_TRANSACTION]);
    setPurchaseResult('completed', [MONTHLY_TRANSACTION]);

    expect(await billing.purchase('yearly')).toEqual({ kind: 'scheduled' });
  });

  it('logs the error of a failed purchase', async () => {
    TinlessBilling.purchaseOffer.mockRejectedValue(STORE_ERROR);

    await billing.purchase('yearly');

    expect(logError).toHaveBeenCalledWith('billing.purchase', STORE_ERROR);
  });

  it('returns the receipt', async () => {
    expect(await billing.purchase('yearly')).toEqual({ kind: 'purchased', ...PURCHASE });
  });

  it('finishes a paid transaction', async () => {
    await billing.purchase('yearly');

    expect(TinlessBilling.finishTransaction).toHaveBeenCalledWith('purchase-token');
  });

  it('succeeds even when the transaction cannot be finished', async () => {
    TinlessBilling.finishTransaction.mockRejectedValue(STORE_ERROR);

    expect((await billing.purchase('yearly')).kind).toBe('purchased');
  });

  it('leaves an unpaid transaction pending and unfinished', async () => {
    setPurchaseResult('completed', [PENDING_TRANSACTION]);

    expect(await billing.purchase('yearly')).toMatchObject({ kind: 'pending', storeState: 'pendingPayment' });
    expect(TinlessBilling.finishTransaction).not.toHaveBeenCalled();
  });

  it.each(['cancelled', 'pending'])('reports the outcome %s', async (outcome) => {
    setPurchaseResult(outcome);

    expect(await billing.purchase('yearly')).toEqual({ kind: outcome });
  });

  it('returns the existing receipt of a plan that is already owned', async () => {
    setPurchaseResult('alreadyOwned');
    TinlessBilling.getTransactions.mockResolvedValue([TRANSACTION]);

    expect(await billing.purchase('yearly')).toEqual({ kind: 'purchased', ...PURCHASE });
  });

  it('fails for a plan that the store does not sell', async () => {
    expect(await billing.purchase('lifetime')).toEqual({ kind: 'failed' });
  });

  it('fails when the store completes without a transaction', async () => {
    setPurchaseResult('completed');

    expect(await billing.purchase('yearly')).toEqual({ kind: 'failed' });
  });

  it('fails when the store reports an error', async () => {
    TinlessBilling.purchaseOffer.mockRejectedValue(STORE_ERROR);

    expect(await billing.purchase('yearly')).toEqual({ kind: 'failed' });
  });
});

describe('owned purchases', () => {
  it('omit unknown products', async () => {
    TinlessBilling.getTransactions.mockResolvedValue([
      { ...TRANSACTION, productId: 'tinless.unknown' }, TRANSACTION,
    ]);

    expect(await billing.getOwnedPurchases()).toEqual([PURCHASE]);
  });

  it('include a suspended subscription, with its storeState', async () => {
    TinlessBilling.getTransactions.mockResolvedValue([{ ...TRANSACTION, isSuspended: true }]);

    expect(await billing.getOwnedPurchases()).toEqual([{ ...PURCHASE, storeState: 'suspended' }]);
  });

  it('are finished when they were paid while the app was closed', async () => {
    TinlessBilling.getTransactions.mockResolvedValue([TRANSACTION]);

    await billing.getOwnedPurchases();

    expect(TinlessBilling.finishTransaction).toHaveBeenCalledWith('purchase-token');
  });

  it('are not finished twice', async () => {
    TinlessBilling.getTransactions.mockResolvedValue([{ ...TRANSACTION, isFinished: true }]);

    await billing.getOwnedPurchases();

    expect(TinlessBilling.finishTransaction).not.toHaveBeenCalled();
  });

  it('are read after the store has synchronised, on restore', async () => {
    TinlessBilling.syncTransactions.mockImplementation(async () => {
      TinlessBilling.getTransactions.mockResolvedValue([TRANSACTION]);
    });

    expect(await billing.restore()).toEqual([PURCHASE]);
  });
});

describe('onEntitlementChange', () => {
  let listener;
  let unsubscribe;

  beforeEach(() => {
    listener = jest.fn();
    unsubscribe = billing.onEntitlementChange(listener);
  });

  afterEach(() => unsubscribe());

  it('reports an updated transaction as a purchase', () => {
    DeviceEventEmitter.emit('transactionUpdated', TRANSACTION);

    expect(listener.mock.calls).toEqual([[PURCHASE]]);
  });

  it('ignores an unknown product', () => {
    DeviceEventEmitter.emit('transactionUpdated', { ...TRANSACTION, productId: 'tinless.unknown' });

    expect(listener).not.toHaveBeenCalled();
  });

  it('reports nothing after unsubscribing', () => {
    unsubscribe();
    DeviceEventEmitter.emit('transactionUpdated', TRANSACTION);

    expect(listener).not.toHaveBeenCalled();
  });
});
