import pg from 'pg';
import { createStore, type Store } from '../Store';
import { PostgresTable } from './PostgresTable';
import { TransactionConnection } from './TransactionConnection';

export function createPostgresStore(pool: pg.Pool): Store {
  return createStore(
    (name) => new PostgresTable(pool, name),
    async (operation) => {
      const client = await pool.connect();
      const connection = new TransactionConnection(client);
      let shouldDiscardClient = false;
      try {
        const result = await operation(
          (name) => new PostgresTable(connection, name),
          // A failed statement or the commit below reports the error.
          () => connection.commit().catch(() => null)
        );
        await connection.commit();
        return result;
      } catch (error) {
        // A migration can invalidate a connection's prepared statements, so a database error discards it.
        shouldDiscardClient = await connection.rollBack().then(
          () => error instanceof pg.DatabaseError,
          () => true
        );
        throw error;
      } finally {
        client.release(shouldDiscardClient);
      }
    }
  );
}
