function formatEntry(level, message, details) {
  return `${JSON.stringify({
    time: new Date().toISOString(), level, message, ...details,
  })}\n`;
}

export function logInfo(message) {
  process.stdout.write(formatEntry('info', message));
}

export function logWarning(message, details) {
  process.stderr.write(formatEntry('warning', message, details));
}

/**
 * Logs the type, codes and call stack of `error`. Its message and other fields are left out,
 * because the store libraries and pg put request URLs and query values there.
 */
export function logError(message, error) {
  process.stderr.write(formatEntry('error', message, {
    type: error.constructor.name,
    code: error.code ?? error.apiError,
    status: error.status ?? error.httpStatusCode,
    stack: error.stack?.replace(error.message, '').match(/(?<=^ +at ).+/gm),
  }));
}
