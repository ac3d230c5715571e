import { randomInt } from 'node:crypto';
import { APIError, Status } from '@apple/app-store-server-library';
import express from 'express';
import { createSigningAuthority, generateKeyPair } from '../../support/certificates.js';

/** The flags that StoreClient.swift gives each status. A status without an entry is not listed. */
const DEVICE_FLAGS_BY_STATE = {
  ACTIVE: {},
  BILLING_GRACE_PERIOD: {},
  BILLING_RETRY: { isSuspended: true },
};

const { rootCertificate, signPayload } = createSigningAuthority();

function getEnvironment({ isSandbox }) {
  return isSandbox ? 'Sandbox' : 'Production';
}

function signTransaction(purchase) {
  return signPayload({
    bundleId: 'com.tinless.app',
    environment: getEnvironment(purchase),
    productId: purchase.productId,
    transactionId: purchase.id,
    originalTransactionId: purchase.id,
    expiresDate: purchase.isSubscription ? purchase.expiresAt : undefined,
    revocationDate: purchase.state === 'REVOKED' ? Date.now() : undefined,
    signedDate: Date.now(),
  });
}

function toStatusResponse(purchase) {
  const { gracePeriodExpiresDate } = purchase;
  const environment = getEnvironment(purchase);
  const lastTransactions = [{
    status: Status[purchase.state],
    originalTransactionId: purchase.id,
    signedTransactionInfo: signTransaction(purchase),
    signedRenewalInfo: signPayload({ environment, gracePeriodExpiresDate, signedDate: Date.now() }),
  }];
  return { data: [{ lastTransactions }] };
}

function toTransactionResponse(purchase) {
  return { signedTransactionInfo: signTransaction(purchase) };
}

function toTransaction(purchase) {
  return {
    transactionId: purchase.id,
    productId: purchase.productId,
    store: 'apple',
    receipt: purchase.receipt,
    isPending: false,
    isSuspended: false,
    isFinished: purchase.isAcknowledged,
    ...DEVICE_FLAGS_BY_STATE[purchase.state],
  };
}

/** A stand-in for one App Store account: its Server API and its on-device transactions. */
export function createAppStore() {
  const purchases = [];
  const findPurchase = (id) => purchases.find((purchase) => purchase.id === id);

  function createGetHandler(toResponse) {
    return (request, response) => {
      const purchase = findPurchase(request.params.id);
      if (purchase?.isSandbox === request.hostname.includes('sandbox')) response.json(toResponse(purchase));
      else response.status(404).json({ errorCode: APIError.TRANSACTION_ID_NOT_FOUND });
    };
  }

  return {
    api: express.Router()
      .get('/inApps/v1/subscriptions/:id', createGetHandler(toStatusResponse))
      .get('/inApps/v1/transactions/:id', createGetHandler(toTransactionResponse)),
    purchases,
    finishTransaction(id) {
      findPurchase(id).isAcknowledged = true;
    },
    createConfiguration: (writeFile, trustedCertificate = rootCertificate) => ({
      apple: {
        appAppleId: 1,
        issuerId: 'issuer',
        keyId: 'key',
        keyFile: writeFile(generateKeyPair().privateKey),
        rootCertificateFiles: [writeFile(trustedCertificate)],
      },
    }),
    listTransactions: () => purchases
      .filter(({ state }) => DEVICE_FLAGS_BY_STATE[state]).map(toTransaction),
    /** A change within the subscription group waits for the renewal, so it adds no purchase. */
    addPurchase(fields) {
      const subscription = purchases.find(({ isSubscription, state }) => isSubscription && state === 'ACTIVE');
      if (subscription && fields.isSubscription) return toTransaction(subscription);
      const purchase = { id: String(randomInt(2 ** 47)), isAcknowledged: false, ...fields };
      purchases.push({ ...purchase, receipt: signTransaction(purchase) });
      return toTransaction(purchases.at(-1));
    },
  };
}
