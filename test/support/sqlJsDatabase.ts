import initSqlJs from 'sql.js';

const sqlJsModule = initSqlJs();

/**
 * Opens an in-memory SQLite database on the sql.js WebAssembly build, from `fileBytes` if given.
 * `closeAsync` keeps the content, so that a test can open it again as a restart would.
 */
export async function openSqlJsDatabase(fileBytes?: Uint8Array) {
  const database = new (await sqlJsModule).Database(fileBytes);
  let remainingWriteCount = Infinity;

  function countWrite(sql) {
    if (/^\s*(BEGIN|ROLLBACK)/.test(sql)) return;
    if (remainingWriteCount <= 0) throw new Error('database or disk is full');
    remainingWriteCount -= 1;
  }

  return {
    async execAsync(sql) {
      countWrite(sql);
      database.exec(sql);
    },
    async runAsync(sql, parameters) {
      countWrite(sql);
      database.run(sql, parameters);
    },
    async getAllAsync(sql, parameters = []) {
      const statement = database.prepare(sql, parameters);
      try {
        const rows = [];
        while (statement.step()) rows.push(statement.getAsObject());
        return rows;
      } finally {
        statement.free();
      }
    },
    async closeAsync() {},
    /** Fails every write statement, COMMIT included, after `successfulWriteCount` more. */
    failWrites(successfulWriteCount = 0) {
      remainingWriteCount = successfulWriteCount;
    },
    allowWrites() {
      remainingWriteCount = Infinity;
    },
    exportFile: () => database.export(),
  };
}
