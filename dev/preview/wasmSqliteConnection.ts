import type { SqlConnection, SqlValue } from '@/shared/database';

const worker = new window.Worker('/sqliteWorker.js', { type: 'module' });

export async function openWasmSqliteConnection(fileName: string): Promise<SqlConnection> {
  const execute = <Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> =>
    new Promise((resolve, reject) => {
      const { port1, port2 } = new MessageChannel();
      port1.onmessage = ({ data }: MessageEvent<{ rows: Row[] } | { errorMessage: string }>) => {
        port1.close();
        if ('rows' in data) resolve(data.rows);
        else reject(new Error(data.errorMessage));
      };
      worker.postMessage({ fileName, sql, parameters }, [port2]);
    });
  return { execute, executeScript: async (sql) => void (await execute(sql)) };
}
