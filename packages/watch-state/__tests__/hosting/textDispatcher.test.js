import { encodeAckMessage } from '@tinless/core';
import { describe, expect, it } from 'vitest';
import { createTextDispatcher } from '../../src/index.js';

const LAUNCH_EVENT = {
  type: 'launch',
  files: [],
  permissions: { motion: 'granted', health: 'granted' },
  batteryPercent: 80,
  capabilities: { canOpenSettings: false, needsWorkoutInBackground: true },
};

function createDispatcher() {
  const dispatchEventText = createTextDispatcher();
  const clock = { epochMs: 1799260200000, monotonicMs: 0 };
  return (event) => JSON.parse(dispatchEventText(JSON.stringify({ ...clock, ...event })));
}

describe('createTextDispatcher', () => {
  it('returns the view model when it changes', () => {
    expect(createDispatcher()(LAUNCH_EVENT).viewModel.screen).toBe('home');
  });

  it('returns no view model when it is unchanged', () => {
    const dispatchEvent = createDispatcher();
    dispatchEvent(LAUNCH_EVENT);

    expect(dispatchEvent({ type: 'tick' })).toEqual({ viewModel: null, effects: [], error: null });
  });

  it('handles a message that arrived before launch', () => {
    const dispatchEvent = createDispatcher();
    dispatchEvent({ type: 'phoneMessage', messageText: encodeAckMessage(['a']) });

    const { effects } = dispatchEvent({ ...LAUNCH_EVENT, files: [{ name: 'outbox-a.json', text: null }] });

    expect(effects).toContainEqual(expect.objectContaining({ type: 'deleteFile', name: 'outbox-a.json' }));
  });

  it.each([
    [{ type: 'shake' }, 'received shake'],
    [{ type: 'tick', epochMs: null }, 'epochMs and monotonicMs must be numbers'],
    [{ type: 'tap', action: 'startPractice', uuid: 'a' }, 'utcOffsetMinutes'],
  ])('names the fault in %j', (event, expectedMessage) => {
    const dispatchEvent = createDispatcher();
    dispatchEvent(LAUNCH_EVENT);

    expect(dispatchEvent(event).error).toContain(expectedMessage);
  });
});
