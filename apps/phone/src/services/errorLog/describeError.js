const MAX_MESSAGE_LENGTH = 300;
const MAX_STACK_FRAME_COUNT = 8;
const MAX_CAUSE_DEPTH = 3;

/** The parts of a library's message that can hold a name, a note, a token or a receipt. */
const PRIVATE_TEXT_PATTERNS = [
  // A quoted value can contain quotes, so the match ends at the last one, or else at the end.
  /(["“‘`{]|\B')(.*["”’`}']\B|.*)/s,
  // A URI or path can contain spaces, so the match ends at a colon, or else at the end.
  /(\b\w+:\/\/|\B\/\w).*?(?=: |$)/gs,
  // A UUID, token or receipt, all of which are longer than any word.
  /[\w.+/=-]{32,}/g,
];

/** Captures the function name, and the line and column, of a V8 or Hermes stack frame. */
const STACK_FRAME_PATTERN = /^ +at (\S+) \(.*?(:\d+:\d+)\)$/gm;

function redactMessage(message) {
  return PRIVATE_TEXT_PATTERNS.reduce(
    (text, pattern) => text.replace(pattern, '[redacted]'),
    message,
  ).slice(0, MAX_MESSAGE_LENGTH);
}

function listStackFrames({ stack = '', message }) {
  return [...stack.replace(message, '').matchAll(STACK_FRAME_PATTERN)]
    .slice(0, MAX_STACK_FRAME_COUNT)
    .map(([, functionName, position]) => `  at ${functionName}${position}`);
}

/** Returns the name, code, redacted message and stack of error and of its causes, as lines. */
export function describeError(error, causeDepth = 0) {
  if (typeof error?.message !== 'string') return redactMessage(String(error));
  const title = [error.name ?? 'Error', error.code].filter(Boolean).join(' ');
  const lines = [`${title}: ${redactMessage(error.message)}`, ...listStackFrames(error)];
  if (error.cause && causeDepth < MAX_CAUSE_DEPTH) {
    lines.push(`Caused by ${describeError(error.cause, causeDepth + 1)}`);
  }
  return lines.join('\n');
}
