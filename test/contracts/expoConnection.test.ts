import { createExpoConnection } from '../../src/services/device/sqlite/expoConnection';

/** A connection over a fake `SQLiteDatabase` that records its prepared statements. */
function createRecordedConnection() {
  const statements = [];
  const connection = createExpoConnection({
    async prepareAsync(sql) {
      const statement = {
        sql,
        isFinalized: false,
        async executeAsync() {
          if (sql === 'failing') throw new Error('database or disk is full');
          return { changes: 1 };
        },
        async finalizeAsync() {
          statement.isFinalized = true;
          if (sql === 'failing') throw new Error('Error finalizing statement');
        },
      };
      statements.push(statement);
      return statement;
    },
  });
  return { connection, statements };
}

test('a statement in constant use is prepared once, however many others run', async () => {
  const { connection, statements } = createRecordedConnection();
  for (let index = 0; index < 300; index++) {
    await connection.execute('frequent', {});
    await connection.execute(`rare ${index}`, {});
  }
  expect(statements.filter(({ sql }) => sql === 'frequent')).toHaveLength(1);
});

test('at most 128 statements stay prepared', async () => {
  const { connection, statements } = createRecordedConnection();
  for (let index = 0; index < 300; index++) await connection.execute(`rare ${index}`, {});
  expect(statements.filter(({ isFinalized }) => !isFinalized)).toHaveLength(128);
});

test('a failed statement rejects with its own error and is not reused', async () => {
  const { connection, statements } = createRecordedConnection();
  await expect(connection.execute('failing', {})).rejects.toThrow('disk is full');
  await expect(connection.execute('failing', {})).rejects.toThrow('disk is full');
  expect(statements).toMatchObject([{ isFinalized: true }, { isFinalized: true }]);
});
