import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { listMatches } from '../../tools/checks/sourceFiles.js';
import { PHONE_ARGUMENTS, PHONE_MESSAGES, WATCH_MESSAGES } from '../factories/androidMessages.js';
import { readJavaScriptUsage } from './support/javaScriptUsage.js';
import { readKotlinBridge } from './support/kotlinBridge.js';

function readAppFile(appName, fileName) {
  return readFileSync(new URL(`../../apps/${appName}/${fileName}`, import.meta.url), 'utf8');
}

describe.each([
  ['phone', PHONE_MESSAGES],
  ['watch', WATCH_MESSAGES],
])('the Kotlin of the %s app', (appName, messageByName) => {
  const usage = readJavaScriptUsage(appName);
  const kotlin = readKotlinBridge(appName);
  const entryText = readAppFile(appName, 'index.js');

  it('is compared with adapters that call methods and listen to events', () => {
    expect(usage.methodSignatures).not.toHaveLength(0);
    expect(usage.eventNames).not.toHaveLength(0);
  });

  it('registers exactly the methods that JavaScript calls, with their argument counts', () => {
    expect(kotlin.methodSignatures).toEqual(usage.methodSignatures);
  });

  it('emits exactly the events that JavaScript listens to', () => {
    expect(kotlin.eventNames).toEqual(usage.eventNames);
  });

  it('starts the components that JavaScript registers', () => {
    const mainComponentName = JSON.parse(readAppFile(appName, 'app.json')).name;
    const otherNames = listMatches(entryText, /registerComponent\('(\w+)'/g);

    expect(kotlin.componentNames).toEqual([mainComponentName, ...otherNames].sort());
  });

  it('starts the headless tasks that JavaScript registers', () => {
    expect(kotlin.taskNames).toEqual(listMatches(entryText, /registerHeadlessTask\('(\w+)'/g));
  });

  it.each(Object.keys(messageByName))('sends %s with the fields that the adapter tests use', (name) => {
    expect(kotlin.messageShapes).toContainEqual(Object.keys(messageByName[name]).sort());
  });
});

it("reads exactly the argument fields that the phone's adapters send", () => {
  const { workout, offerToPurchase } = PHONE_ARGUMENTS;
  const sentKeys = [workout, workout.heartRateSamples[0], offerToPurchase].flatMap(Object.keys);

  expect(new Set(readKotlinBridge('phone').argumentKeys)).toEqual(new Set(sentKeys));
});
