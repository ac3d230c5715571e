import { createFakeWatchLink } from '../../test/watchLink.fake.js';

/**
 * Returns a link on which every transfer, in either direction, waits for the simulation. The result
 * of a file's delivery is itself a transfer, so it too can be lost, repeated or late.
 */
export function createFaultyLink(chance) {
  // The phone holds one end of phoneSide, and the watch one end of watchSide.
  const phoneSide = createFakeWatchLink();
  const watchSide = createFakeWatchLink();
  /** Each item is a function that delivers one transfer. */
  const transfers = [];

  const pickIndex = () => chance.integer({ min: 0, max: transfers.length - 1 });
  const takeTransfer = () => transfers.splice(pickIndex(), 1)[0];
  const createMessageSender = (methodName) => async (message) => {
    transfers.push(() => watchSide.watchLink[methodName](message));
  };

  return {
    watchLink: {
      ...phoneSide.watchLink,
      async ack(sessionIds) {
        await phoneSide.watchLink.ack(sessionIds);
        await createMessageSender('ack')(sessionIds);
      },
      pushSettings: createMessageSender('pushSettings'),
      pushStyle: createMessageSender('pushStyle'),
    },
    watchEndpoint: {
      ...watchSide.watchEndpoint,
      sendSession(sessionId, payloadText) {
        transfers.push(() => {
          phoneSide.watchEndpoint.sendSession(sessionId, payloadText);
          transfers.push(() => watchSide.watchEndpoint.sendSession(sessionId, ''));
        });
      },
    },
    setReachable: watchSide.setReachable,
    clearInbox: phoneSide.clearInbox,
    hasTransfers: () => transfers.length > 0,
    /** Delivers a random transfer, which reorders them. */
    deliverTransfer: () => takeTransfer()(),
    deliverOldestTransfer: () => transfers.shift()(),
    repeatTransfer: () => transfers.push(transfers[pickIndex()]),
    loseTransfer: takeTransfer,
  };
}
