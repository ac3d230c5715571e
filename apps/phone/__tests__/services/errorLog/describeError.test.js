import { describeError } from '../../../src/services/errorLog/describeError.js';

const getFirstLine = (error) => describeError(error).split('\n')[0];

describe('describeError', () => {
  it('keeps the name, code and message', () => {
    const error = Object.assign(new RangeError("The disk isn't writable"), { code: 'EROFS' });

    expect(getFirstLine(error)).toBe("RangeError EROFS: The disk isn't writable");
  });

  it.each([
    ['a double-quoted name', 'Invalid name "Jo "JJ" Lind"', 'Invalid name'],
    ['a single-quoted note', "Bad value 'Sore knee\nToday'", 'Bad value'],
    ['a file name in curly quotes', 'The file “Amira.tinless”', 'The file'],
    ['an unclosed quote', 'Unexpected "Sore kn', 'Unexpected'],
    ['JSON', 'Refused {receipt:abc}', 'Refused'],
    ['a URI', 'Could not copy content://downloads/Amira Khan.tinless', 'Could not copy'],
    ['a path', 'No such file /storage/Amira Khan.tinless', 'No such file'],
    ['a token', 'Bearer q3Zk-8hT_w1mN5pLr7Yx2cVb9Ad4Ef6G', 'Bearer'],
    ['a token without a digit', 'Token opaquelowercasepurchasetokenfromthestore.AO-J', 'Token'],
  ])('redacts %s', (_, message, expectedPrefix) => {
    expect(getFirstLine(new Error(message))).toBe(`Error: ${expectedPrefix} [redacted]`);
  });

  it.each([
    ['“Amira.tinless” couldn’t be copied', '[redacted] couldn’t be copied'],
    ['/data/Amira Khan.tinless: open failed: ENOSPC', '[redacted]: open failed: ENOSPC'],
    ['near "FROM": syntax error', 'near [redacted]: syntax error'],
  ])('keeps the cause in %s', (message, expectedMessage) => {
    expect(describeError({ message })).toBe(`Error: ${expectedMessage}`);
  });

  it('copies no line of the message from the stack', () => {
    expect(describeError(new Error('Bad note "Met\n  at Wimbledon (18:30:00)\n"'))).not.toContain('Wimbledon');
  });

  it('lists stack frames by function name and position', () => {
    const createError = () => new Error('Failed');

    expect(describeError(createError()).split('\n')[1]).toMatch(/^ {2}at createError:\d+:\d+$/);
  });

  it('includes the cause', () => {
    const error = new Error('Sync failed', { cause: new TypeError('Network request failed') });

    expect(describeError(error)).toContain('Caused by TypeError: Network request failed');
  });

  it('stops at a circular cause', () => {
    const error = new Error('Failed');
    error.cause = error;

    expect(describeError(error).match(/Caused by/g)).toHaveLength(3);
  });

  it('describes a rejection value that is not an Error', () => {
    expect(describeError('Timed out')).toBe('Timed out');
  });
});
