import { createFakeWatchLink } from '../../test/watchLink.fake.js';

/** Returns a link on which every transfer, in either direction, waits for the simulation. */
export function createFaultyLink(chance) {
  // The phone holds one end of phoneSide, and the watch one end of watchSide.
  const phoneSide = createFakeWatchLink();
  const watchSide = createFakeWatchLink();
  /** Each item is a function that delivers one transfer. */
  const transfers = [];

  const pickIndex = () => chance.integer({ min: 0, max: transfers.length - 1 });
  const takeTransfer = () => transfers.splice(pickIndex(), 1)[0];

  return {
    watchLink: {
      ...phoneSide.watchLink,
      async ack(sessionIds) {
        await phoneSide.watchLink.ack(sessionIds);
        transfers.push(() => watchSide.watchLink.ack(sessionIds));
      },
      async pushSettings(settings) {
        transfers.push(() => watchSide.watchLink.pushSettings(settings));
      },
    },
    watchEndpoint: {
      ...watchSide.watchEndpoint,
      sendSession(sessionId, payloadText) {
        transfers.push(() => phoneSide.watchEndpoint.sendSession(sessionId, payloadText));
      },
    },
    setReachable: watchSide.setReachable,
    hasTransfers: () => transfers.length > 0,
    /** Delivers a random transfer, which reorders them. */
    deliverTransfer: () => takeTransfer()(),
    repeatTransfer: () => transfers.push(transfers[pickIndex()]),
    loseTransfer: takeTransfer,
  };
}
