/**
 * Resolves like `operation(signal)`, or aborts `signal` and rejects after timeoutMs,
 * whether or not the operation honours the signal.
 */
export async function runWithTimeout(operation, timeoutMs) {
  const controller = new AbortController();
  let timer;
  const timeout = new Promise((resolve, reject) => {
    timer = setTimeout(() => {
      reject(new Error(`Operation exceeded timeoutMs ${timeoutMs}`));
      controller.abort();
    }, timeoutMs);
  });
  try {
    return await Promise.race([operation(controller.signal), timeout]);
  } finally {
    clearTimeout(timer);
  }
}
