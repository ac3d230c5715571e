import { encodeAckMessage, encodeSettingsMessage } from '@tinless/core';

function addListener(listeners, listener) {
  listeners.add(listener);
  return () => { listeners.delete(listener); };
}

/**
 * Returns both ends of the link between a watch and a phone. Like both platforms, it queues in
 * each direction while the other device is unreachable or the watch app is not listening, and the
 * phone keeps a delivered session until it is acknowledged.
 */
export function createFakeWatchLink() {
  const queuedSessions = new Map();
  const deliveredSessions = new Map();
  const queuedMessages = [];
  const changeListeners = new Set();
  const messageListeners = new Set();
  const reachabilityListeners = new Set();
  let status = 'connected';

  const isReachable = () => status === 'connected';
  const notifyPhone = () => changeListeners.forEach((listener) => listener());

  function deliverSessions() {
    if (!isReachable() || queuedSessions.size === 0) return;
    queuedSessions.forEach((text, sessionId) => deliveredSessions.set(sessionId, text));
    queuedSessions.clear();
    notifyPhone();
  }

  function deliverMessages() {
    if (!isReachable() || messageListeners.size === 0) return;
    queuedMessages.splice(0).forEach((messageText) => {
      messageListeners.forEach((listener) => listener(messageText));
    });
  }

  function sendMessage(messageText) {
    queuedMessages.push(messageText);
    deliverMessages();
  }

  /** nextStatus is 'connected', 'unreachable', 'notInstalled' or 'notPaired'. */
  function setStatus(nextStatus) {
    if (nextStatus === status) return;
    status = nextStatus;
    deliverMessages();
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
        sendMessage(encodeAckMessage(sessionIds));
      },
      pushSettings: async (settings) => sendMessage(encodeSettingsMessage(settings)),
      getStatus: async () => status,
      onChange: (listener) => addListener(changeListeners, listener),
    },
    watchEndpoint: {
      sendSession(sessionId, payloadText) {
        queuedSessions.set(sessionId, payloadText);
        deliverSessions();
      },
      onMessage(listener) {
        queueMicrotask(deliverMessages);
        return addListener(messageListeners, listener);
      },
      onReachabilityChange: (listener) => addListener(reachabilityListeners, listener),
      isReachable,
    },
    setStatus,
    setReachable: (shouldBeReachable) => setStatus(shouldBeReachable ? 'connected' : 'unreachable'),
  };
}
