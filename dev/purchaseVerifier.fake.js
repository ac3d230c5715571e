import { PLANS, epochMsSchema, idSchema } from '@tinless/core';
import * as v from 'valibot';

const receiptSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    purchaseId: idSchema,
    plan: v.picklist(PLANS),
    expiresAt: v.nullable(epochMsSchema),
    signedAt: epochMsSchema,
  }),
  v.check(({ plan, expiresAt }) => plan === 'lifetime' || expiresAt !== null),
);

/** Accepts the unsigned receipts of billing.fake.js. */
export const fakePurchaseVerifier = {
  async verifyReceipt(receipt) {
    const result = v.safeParse(receiptSchema, receipt);
    if (!result.success) return { rejectionReason: 'not a fake receipt' };
    const transaction = result.output;
    return {
      storePurchaseId: transaction.purchaseId,
      environment: 'production',
      plan: transaction.plan,
      isGranted: true,
      expiresAt: transaction.expiresAt,
      fetchedAt: transaction.signedAt,
    };
  },

  refreshPurchase: async (purchase) => purchase,
};
