import { createFakeKeyValueStore } from '../../../../../dev/phoneServices.fake.js';
import { createErrorLog, MAX_ENTRY_COUNT } from '../../../src/services/errorLog/errorLog.js';

const error = new Error('disk I/O error');
const rejectCall = () => Promise.reject(new Error('database or disk is full'));

async function listOperations({ readErrorLog }) {
  return (await readErrorLog()).map((entry) => entry.operation);
}

describe('createErrorLog', () => {
  it('keeps entries across launches', async () => {
    const keyValueStore = createFakeKeyValueStore();
    const firstLog = createErrorLog(keyValueStore);
    firstLog.logError('first', error);
    await firstLog.readErrorLog();
    const secondLog = createErrorLog(keyValueStore);

    secondLog.logError('second', error);

    expect(await listOperations(secondLog)).toEqual(['first', 'second']);
  });

  it('drops the oldest entry beyond MAX_ENTRY_COUNT', async () => {
    const log = createErrorLog(createFakeKeyValueStore());
    const operations = Array.from({ length: MAX_ENTRY_COUNT + 1 }, (_, index) => `operation${index}`);

    operations.forEach((operation) => log.logError(operation, error));

    expect(await listOperations(log)).toEqual(operations.slice(1));
  });

  it('counts a repeated error in one entry', async () => {
    const log = createErrorLog(createFakeKeyValueStore());

    log.logError('sync', error);
    log.logError('sync', error);

    expect(await log.readErrorLog()).toMatchObject([{ operation: 'sync', count: 2 }]);
  });

  it.each(['getItem', 'setItem'])('keeps entries in memory while %s fails', async (methodName) => {
    const log = createErrorLog({ ...createFakeKeyValueStore(), [methodName]: rejectCall });

    log.logError('sync', error);

    expect(await listOperations(log)).toEqual(['sync']);
  });
});
