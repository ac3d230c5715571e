import { PRODUCT_ID_BY_PLAN } from '@tinless/core';
import { describe, expect, it } from 'vitest';
import { listMatches, readSourceFile } from '../../tools/checks/sourceFiles.js';
import { PHONE_ARGUMENTS, PHONE_MESSAGES } from '../factories/androidMessages.js';
import { readJavaScriptUsage } from './support/javaScriptUsage.js';
import { readSwiftBridge } from './support/swiftBridge.js';
import { readSwiftTarget } from './support/swiftSources.js';

const ANDROID_ONLY_FIELDS = [
  'offerToken', 'isSubscription', 'replacedProductId', 'replacedReceipt',
  // An Apple Watch has already stored its heart rate and energy samples in HealthKit.
  'utcOffsetMinutes', 'kilocalories', 'heartRateSamples',
];

describe('the Swift of the phone app', () => {
  const usage = readJavaScriptUsage('phone');
  const bridge = readSwiftBridge();
  const swift = readSwiftTarget('Tinless');

  it('exports exactly the methods that JavaScript calls, with their argument counts', () => {
    expect(bridge.methodSignatures).toEqual(usage.methodSignatures);
  });

  it('implements each exported selector', () => {
    expect(bridge.implementedSelectors).toEqual(bridge.exportedSelectors);
  });

  it('emits exactly the events that JavaScript listens to', () => {
    expect(bridge.emittedEventNames).toEqual(usage.eventNames);
  });

  it('declares each event that it emits', () => {
    expect(bridge.supportedEventNames).toEqual(bridge.emittedEventNames);
  });

  it('starts the component that JavaScript registers', () => {
    const { name } = JSON.parse(readSourceFile('apps/phone/app.json'));

    expect(listMatches(swift.text, /withModuleName: "(\w+)"/g)).toEqual([name]);
  });

  it('exports the build settings that the adapter tests use', () => {
    const constantNames = listMatches(swift.readBody('class BuildSettingsModule'), /"(\w+)":/g);

    expect(constantNames).toEqual(Object.keys(PHONE_MESSAGES.buildSettings));
  });

  it.each([
    ['LinkState', PHONE_MESSAGES.linkState],
    ['HealthAuthorization', PHONE_MESSAGES.authorization],
    ['StoreOffer', PHONE_MESSAGES.offer],
    ['StoreTransaction', PHONE_MESSAGES.transaction],
    ['PurchaseReply', PHONE_MESSAGES.purchaseResult],
    ['ProductRequest', PHONE_ARGUMENTS.offerToPurchase],
    ['WorkoutRequest', PHONE_ARGUMENTS.workout],
  ])('gives %s the fields that the adapter tests use', (structName, example) => {
    const fields = Object.keys(example).filter((field) => !ANDROID_ONLY_FIELDS.includes(field));

    expect(swift.listFields(structName).sort()).toEqual(fields.sort());
  });
});

it("sells every plan in Xcode's StoreKit configuration", () => {
  const { products, subscriptionGroups: [{ subscriptions }] } = JSON.parse(readSourceFile('dev/Tinless.storekit'));
  const productIds = [...subscriptions, ...products].map((product) => product.productID);

  expect(productIds).toEqual(Object.values(PRODUCT_ID_BY_PLAN));
});
