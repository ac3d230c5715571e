// One example of each value that crosses the bridge. test/contracts compares them with Kotlin.

const transaction = {
  transactionId: 'purchase-token',
  productId: 'tinless.pro.yearly',
  store: 'google',
  receipt: 'purchase-token',
  isPending: false,
  isSuspended: false,
  isFinished: false,
};

export const PHONE_MESSAGES = {
  buildSettings: { serverUrl: 'https://api.example.com', isDebugBuild: false },
  linkState: { isPaired: true, isAppInstalled: true, isReachable: true },
  authorization: { isAvailable: true, isGranted: true, wasRequested: true },
  offer: {
    productId: 'tinless.pro.yearly',
    offerToken: 'base-plan-token',
    isPromotional: false,
    displayPrice: '£29.99',
    priceAmount: 29.99,
    currencyCode: 'GBP',
  },
  transaction,
  purchaseResult: { outcome: 'completed', transactions: [transaction] },
};

export const PHONE_ARGUMENTS = {
  offerToPurchase: {
    productId: 'tinless.pro.yearly',
    isSubscription: true,
    offerToken: 'base-plan-token',
    replacedProductId: null,
    replacedReceipt: null,
  },
  workout: {
    sessionId: 'session-1',
    playIntervals: [[1800000000000, 1800000300000], [1800002100000, 1800002400000]],
    utcOffsetMinutes: 60,
    kilocalories: 480,
    heartRateSamples: [{ timeMs: 1800000005000, bpm: 151 }],
  },
};

export const WATCH_MESSAGES = {
  motion: { samples: [1000, 0, 0, 9.81, 0, 0, 0] },
  heartRate: { bpm: 151, ageMs: 40 },
  calories: { kilocalories: 212.4 },
  battery: { batteryPercent: 9 },
  ambient: { isAmbient: true },
  workoutEnded: { sessionId: 'session-1' },
  runningWorkout: { sessionId: 'session-1' },
};

/** Returns a rejection as BridgeModule.kt makes it: the code is the exception's class name. */
export function createNativeError(code, message) {
  return Object.assign(new Error(message), { code });
}
