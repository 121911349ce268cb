import pg from 'pg';
import { createStore, type Store } from '../Store';
import { PostgresTable } from './PostgresTable';

export function createPostgresStore(pool: pg.Pool): Store {
  return createStore(
    (name) => new PostgresTable(pool, name),
    async (operation) => {
      const client = await pool.connect();
      let shouldDiscardClient = false;
      try {
        await client.query('begin');
        const result = await operation(
          (name) => new PostgresTable(client, name)
        );
        // After a failed statement, PostgreSQL answers COMMIT with ROLLBACK and no error.
        const { command } = await client.query('commit');
        if (command !== 'COMMIT') {
          throw new Error(
            'The transaction was rolled back because operation ignored a failed statement'
          );
        }
        return result;
      } catch (error) {
        // A migration can invalidate a connection's prepared statements, so a database error discards it.
        shouldDiscardClient = await client.query('rollback').then(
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
