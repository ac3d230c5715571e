import { PLANS, PRODUCT_ID_BY_PLAN } from '@tinless/core';

/** The App Store bundle id and the Google Play package name. */
export const APPLICATION_ID = 'com.tinless.app';

export function findPlan(productId) {
  return PLANS.find((plan) => PRODUCT_ID_BY_PLAN[plan] === productId) ?? null;
}
