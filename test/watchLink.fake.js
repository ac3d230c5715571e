import { encodeAckMessage, encodeSettingsMessage, encodeStyleMessage } from '@tinless/core';

function addListener(listeners, listener) {
  listeners.add(listener);
  return () => { listeners.delete(listener); };
}

/** Returns a queue that holds its items until canDeliver() is true and it has a listener. */
function createDeliveryQueue(canDeliver) {
  const items = [];
  const listeners = new Set();

  function deliverItems() {
    if (!canDeliver() || listeners.size === 0) return;
    items.splice(0).forEach((item) => listeners.forEach((listener) => listener(item)));
  }

  return {
    deliverItems,
    addItem(item) {
      items.push(item);
      deliverItems();
    },
    subscribe(listener) {
      queueMicrotask(deliverItems);
      return addListener(listeners, listener);
    },
  };
}

/**
 * Returns both ends of the link between a watch and a phone. Like both platforms, it queues in
 * each direction while the other device is unreachable or the watch app is not listening, and the
 * phone keeps a delivered session until it is acknowledged.
 */
export function createFakeWatchLink() {
  const queuedSessions = new Map();
  const deliveredSessions = new Map();
  const changeListeners = new Set();
  const reachabilityListeners = new Set();
  let status = 'connected';

  const isReachable = () => status === 'connected';
  const notifyPhone = () => changeListeners.forEach((listener) => listener());
  const messages = createDeliveryQueue(isReachable);
  const transferResults = createDeliveryQueue(() => true);

  function deliverSessions() {
    if (!isReachable() || queuedSessions.size === 0) return;
    const sessions = [...queuedSessions];
    queuedSessions.clear();
    sessions.forEach(([sessionId, text]) => {
      deliveredSessions.set(sessionId, text);
      transferResults.addItem({ sessionId, isDelivered: true });
    });
    notifyPhone();
  }

  /** nextStatus is 'connected', 'unreachable', 'notInstalled' or 'notPaired'. */
  function setStatus(nextStatus) {
    if (nextStatus === status) return;
    status = nextStatus;
    messages.deliverItems();
    deliverSessions();
    reachabilityListeners.forEach((listener) => listener(isReachable()));
    notifyPhone();
  }

  return {
    watchLink: {
      pullPending: async () => [...deliveredSessions]
        .map(([sessionId, text]) => ({ sessionId, readPayloadText: async () => text })),
      async ack(sessionIds) {
        sessionIds.forEach((sessionId) => deliveredSessions.delete(sessionId));
        messages.addItem(encodeAckMessage(sessionIds));
      },
      pushSettings: async (settings) => messages.addItem(encodeSettingsMessage(settings)),
      pushStyle: async (style) => messages.addItem(encodeStyleMessage(style)),
      getStatus: async () => status,
      onChange: (listener) => addListener(changeListeners, listener),
    },
    watchEndpoint: {
      sendSession(sessionId, payloadText) {
        queuedSessions.set(sessionId, payloadText);
        deliverSessions();
      },
      onMessage: messages.subscribe,
      onTransferFinished: transferResults.subscribe,
      onReachabilityChange: (listener) => addListener(reachabilityListeners, listener),
      isReachable,
    },
    setStatus,
    setReachable: (shouldBeReachable) => setStatus(shouldBeReachable ? 'connected' : 'unreachable'),
    /** Empties the phone's inbox, as uninstalling the phone app does. */
    clearInbox: () => deliveredSessions.clear(),
  };
}

/** Returns the phone's end of getLinks(), one for each watch. Every watch gets every message. */
export function combineWatchLinks(getLinks) {
  const callEach = (name) => (argument) => Promise.all(
    getLinks().map(({ watchLink }) => watchLink[name](argument)),
  );
  return {
    pullPending: async () => (await callEach('pullPending')()).flat(),
    ack: callEach('ack'),
    pushSettings: callEach('pushSettings'),
    pushStyle: callEach('pushStyle'),
    getStatus: async () => 'connected',
  };
}
