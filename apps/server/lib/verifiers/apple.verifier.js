import {
  Environment, SignedDataVerifier, Status, VerificationException, VerificationStatus,
} from '@apple/app-store-server-library';
import { APPLICATION_ID, findPlan } from './catalog.js';
import { extendPastExpiry } from './expiry.js';

/**
 * App Review and TestFlight buy in the sandbox. The library's other environments skip signature
 * verification, so they are never used.
 */
const APPLE_ENVIRONMENTS = { production: Environment.PRODUCTION, sandbox: Environment.SANDBOX };

/**
 * Online checks take up to 30 s and reject an old receipt whose certificate has since expired.
 * A receipt only identifies the purchase: its state always comes from Apple's API.
 */
const SHOULD_CHECK_CERTIFICATES_ONLINE = false;

async function fetchLifetimeState({ apiClient, decoder }, transactionId) {
  const { signedTransactionInfo } = await apiClient.getTransactionInfo(transactionId);
  const transaction = await decoder.verifyAndDecodeTransaction(signedTransactionInfo);
  return {
    plan: 'lifetime',
    isGranted: !transaction.revocationDate,
    expiresAt: null,
    fetchedAt: transaction.signedDate,
  };
}

async function fetchSubscriptionState({ apiClient, decoder }, originalTransactionId) {
  const { data: groups } = await apiClient.getAllSubscriptionStatuses(originalTransactionId);
  const subscription = groups
    .flatMap((group) => group.lastTransactions)
    .find((item) => item.originalTransactionId === originalTransactionId);
  if (!subscription) throw new Error('The App Store listed no status for originalTransactionId');

  const transaction = await decoder.verifyAndDecodeTransaction(subscription.signedTransactionInfo);
  const isInGracePeriod = subscription.status === Status.BILLING_GRACE_PERIOD;
  const renewal = isInGracePeriod
    ? await decoder.verifyAndDecodeRenewalInfo(subscription.signedRenewalInfo)
    : null;
  const isGranted = subscription.status === Status.ACTIVE || isInGracePeriod;
  const expiresAt = renewal?.gracePeriodExpiresDate ?? transaction.expiresDate;
  return {
    plan: findPlan(transaction.productId),
    isGranted,
    expiresAt: isGranted ? extendPastExpiry(expiresAt, transaction.signedDate) : expiresAt,
    fetchedAt: transaction.signedDate,
  };
}

/** Creates the verifier of StoreKit 2 signed transactions. */
export function createAppleVerifier({ rootCertificates, appAppleId, createApiClient }) {
  const endpoints = Object.entries(APPLE_ENVIRONMENTS).map(([environment, appleEnvironment]) => ({
    environment,
    apiClient: createApiClient(appleEnvironment),
    decoder: new SignedDataVerifier(
      rootCertificates,
      SHOULD_CHECK_CERTIFICATES_ONLINE,
      appleEnvironment,
      APPLICATION_ID,
      appAppleId,
    ),
  }));

  async function decodeReceipt(receipt) {
    for (const { environment, decoder } of endpoints) {
      try {
        return { environment, transaction: await decoder.verifyAndDecodeTransaction(receipt) };
      } catch (error) {
        if (!(error instanceof VerificationException)) throw error;
        if (error.status !== VerificationStatus.INVALID_ENVIRONMENT) {
          return { rejectionReason: VerificationStatus[error.status] };
        }
      }
    }
    return { rejectionReason: 'INVALID_ENVIRONMENT' };
  }

  async function refreshPurchase({ storePurchaseId, environment, plan }) {
    const endpoint = endpoints.find((candidate) => candidate.environment === environment);
    const fetchState = plan === 'lifetime' ? fetchLifetimeState : fetchSubscriptionState;
    return { storePurchaseId, environment, ...await fetchState(endpoint, storePurchaseId) };
  }

  async function verifyReceipt(receipt) {
    const { environment, transaction, rejectionReason } = await decodeReceipt(receipt);
    if (rejectionReason) return { rejectionReason };
    const plan = findPlan(transaction.productId);
    if (!plan) return { rejectionReason: 'unknown productId' };
    // Renewals share originalTransactionId. A lifetime plan bought again needs a separate row.
    const storePurchaseId = plan === 'lifetime'
      ? transaction.transactionId
      : transaction.originalTransactionId;
    return refreshPurchase({ storePurchaseId, environment, plan });
  }

  return { verifyReceipt, refreshPurchase };
}
