// SQLite on the origin-private file system, whose synchronous API exists only in workers.
import initializeSqlite from './generated/sqlite3.mjs';

// One page at a time can hold the files; the lock is released when the page closes.
const poolPromise = new Promise((resolve, reject) => {
  navigator.locks
    .request('sqlite', async () => {
      const sqlite = await initializeSqlite();
      resolve(await sqlite.installOpfsSAHPoolVfs({ initialCapacity: 12 }));
      await new Promise(() => undefined);
    })
    .catch(reject);
});
const databases = new Map();

self.sqlite3ApiConfig = { warn: () => undefined };
self.onmessage = async ({ data: { fileName, sql, parameters }, ports: [replyPort] }) => {
  try {
    const pool = await poolPromise;
    if (!databases.has(fileName)) databases.set(fileName, new pool.OpfsSAHPoolDb(`/${fileName}`));
    const bind = parameters.length > 0 ? parameters : undefined;
    replyPort.postMessage({
      rows: databases
        .get(fileName)
        .exec({ sql, bind, rowMode: 'object', returnValue: 'resultRows' }),
    });
  } catch (error) {
    replyPort.postMessage({ errorMessage: error.message });
  }
};
