import { readFileSync } from 'node:fs';
import { NativeModules } from 'react-native';
import { openDatabase } from '../../src/native/database.js';

let executedSql;

/** Stubs the library's native module. The statement 'FAIL' returns an error result. */
beforeEach(() => {
  executedSql = [];
  NativeModules.SQLite = {
    open: jest.fn((options, onSuccess) => setImmediate(onSuccess)),
    backgroundExecuteSqlBatch({ executes }, onSuccess) {
      executedSql.push(...executes.map(({ sql }) => sql));
      setImmediate(onSuccess, executes.map(({ sql, params }) => (sql === 'FAIL'
        ? { type: 'error', result: { message: 'disk full' } }
        : { type: 'success', result: { rows: params.map((value) => ({ value })) } })));
    },
  };
});

describe('openDatabase', () => {
  // First, because the library keeps a database open for the life of the process.
  it('rejects when the file will not open, and can be called again', async () => {
    NativeModules.SQLite.open.mockImplementationOnce((_, __, onError) => setImmediate(onError));
    await expect(openDatabase()).rejects.toThrow('Could not open database');

    await expect(openDatabase()).resolves.toHaveProperty('executeSql');
  });

  it('resolves a statement to its rows', async () => {
    const database = await openDatabase();

    expect(await database.executeSql('SELECT ? AS value', [7])).toEqual([{ value: 7 }]);
  });

  it('rejects a failed statement with its message', async () => {
    const database = await openDatabase();

    await expect(database.executeSql('FAIL')).rejects.toMatchObject({ message: 'disk full' });
  });

  it('resolves a batch after its commit', async () => {
    const database = await openDatabase();

    await database.sqlBatch([['FIRST', []], ['SECOND', []]]);

    expect(executedSql).toEqual(['BEGIN', 'FIRST', 'SECOND', 'COMMIT']);
  });

  it('rolls a batch back at its first failure', async () => {
    const database = await openDatabase();

    await expect(database.sqlBatch([['FIRST', []], ['FAIL', []], ['THIRD', []]]))
      .rejects.toMatchObject({ message: 'disk full' });

    expect(executedSql).toEqual(['BEGIN', 'FIRST', 'FAIL', 'ROLLBACK']);
  });
});

describe('the patched iOS module', () => {
  it('has no return statement before the callbacks of its open method', () => {
    const source = readFileSync(require.resolve('react-native-sqlite-storage/platforms/ios/SQLite.m'), 'utf8');

    const [sourceBeforeCallbacks] = source.match(/RCT_EXPORT_METHOD\(open:.*?\? success\(/s);

    expect(sourceBeforeCallbacks).not.toContain('return;');
  });
});
