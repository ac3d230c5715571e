/** Resolves after delayMs, or rejects when the optional AbortSignal signal aborts. */
export function waitFor(delayMs, signal) {
  return new Promise((resolve, reject) => {
    setTimeout(resolve, delayMs);
    signal?.addEventListener('abort', () => reject(signal.reason));
  });
}

/** Wraps call so that it is delayed while settingName is 'slow', and rejects while 'failing'. */
export function addFaults(call, settings, settingName, slowDelayMs) {
  return async (...parameters) => {
    const condition = settings.getState()[settingName];
    if (condition === 'failing') throw new Error(`The preview's ${settingName} is set to fail`);
    if (condition === 'slow') await waitFor(slowDelayMs, parameters[1]?.signal);
    return call(...parameters);
  };
}
