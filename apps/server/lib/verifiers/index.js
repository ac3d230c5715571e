/**
 * A purchase verifier has two methods, and both reject when the request to the store fails:
 * - `verifyReceipt(receipt)` resolves to a purchase, or to `{ rejectionReason }` for an invalid
 *   receipt. rejectionReason is logged, so it contains no part of the receipt.
 * - `refreshPurchase(purchase)` resolves to the current state of a purchase verified earlier.
 *
 * A purchase is `{ storePurchaseId, environment, plan, isGranted, expiresAt, fetchedAt }`, with an
 * optional isFinal. Times are epoch milliseconds, and fetchedAt is stored as stated_at. The
 * migrations describe the columns.
 */
import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { AppStoreServerAPIClient } from '@apple/app-store-server-library';
import { androidpublisher, auth } from '@googleapis/androidpublisher';
import { createAppleVerifier } from './apple.verifier.js';
import { APPLICATION_ID } from './catalog.js';
import { createGoogleVerifier } from './google.verifier.js';

const GOOGLE_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

/**
 * Concurrent verifications share one access token request. It must end before STORE_TIMEOUT_MS,
 * or the next verification would wait on the same stalled request.
 */
const GOOGLE_REQUEST_TIMEOUT_MS = 4000;

/** Returns `parseBytes` of the file. The error omits its cause, which may quote a secret. */
function readCredentialFile(path, expectedContent, parseBytes) {
  const bytes = readFileSync(path);
  try {
    return parseBytes(bytes);
  } catch {
    throw new Error(`${path} must contain ${expectedContent}`);
  }
}

function parseCertificate(bytes) {
  return new X509Certificate(bytes).raw;
}

function parsePrivateKey(pem) {
  return createPrivateKey(pem).export({ type: 'pkcs8', format: 'pem' });
}

function parseServiceAccount(bytes) {
  const account = JSON.parse(bytes.toString());
  return { email: account.client_email, key: parsePrivateKey(account.private_key) };
}

function loadAppleVerifier({
  appAppleId, issuerId, keyId, keyFile, rootCertificateFiles,
}) {
  const signingKey = readCredentialFile(keyFile, 'a PEM private key', parsePrivateKey);
  return createAppleVerifier({
    appAppleId,
    rootCertificates: rootCertificateFiles
      .map((path) => readCredentialFile(path, 'an X.509 certificate', parseCertificate)),
    createApiClient: (environment) => (
      new AppStoreServerAPIClient(signingKey, keyId, issuerId, APPLICATION_ID, environment)
    ),
  });
}

function loadGoogleVerifier({ serviceAccountFile }) {
  const account = readCredentialFile(serviceAccountFile, 'a service account key', parseServiceAccount);
  return createGoogleVerifier(androidpublisher({
    version: 'v3',
    auth: new auth.JWT({
      ...account,
      scopes: [GOOGLE_SCOPE],
      // This transporter sends the API requests as well as the token requests.
      transporterOptions: { timeout: GOOGLE_REQUEST_TIMEOUT_MS },
    }),
    retry: false,
  }));
}

/** Returns a verifier for each store, or null for a store without credentials. */
export function createPurchaseVerifiers({ apple, google }) {
  return {
    apple: apple && loadAppleVerifier(apple),
    google: google && loadGoogleVerifier(google),
  };
}
