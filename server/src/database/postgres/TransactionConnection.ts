import type pg from 'pg';
import type { Connection } from './executeStatement';

/** Begins a transaction on client. Statements that are started in one tick share a round trip, and run in that order. */
export class TransactionConnection implements Connection {
  private readonly beginResult: Promise<unknown>;
  private commitResult: Promise<void> | undefined;
  private hasWrite = false;
  private hasEnded = false;

  constructor(private readonly client: pg.PoolClient) {
    this.beginResult = this.sendStatement('begin');
    // The first write or the commit reports the error.
    this.beginResult.catch(() => null);
  }

  async query(statement: pg.QueryArrayConfig): Promise<pg.QueryArrayResult> {
    // Reads are sent together with BEGIN. A write waits for it, because after a failed BEGIN it would commit by itself.
    this.hasWrite ||= !statement.text.startsWith('select');
    if (this.hasWrite) {
      await this.beginResult;
    }
    // The client may already belong to another transaction.
    if (this.hasEnded) {
      throw new Error('A statement was started after its transaction ended');
    }
    return this.sendStatement(statement);
  }

  /** Idempotent. */
  commit(): Promise<void> {
    this.commitResult ??= this.sendCommit();
    return this.commitResult;
  }

  async rollBack(): Promise<void> {
    this.hasEnded = true;
    await this.sendStatement('rollback');
  }

  private async sendCommit(): Promise<void> {
    await this.beginResult;
    this.hasEnded = true;
    // After a failed statement, PostgreSQL answers COMMIT with ROLLBACK and no error.
    const { command } = await this.sendStatement('commit');
    if (command !== 'COMMIT') {
      throw new Error(
        'The transaction was rolled back because operation ignored a failed statement'
      );
    }
  }

  private sendStatement(
    statement: string | pg.QueryArrayConfig
  ): Promise<pg.QueryResult> {
    const { stream } = this.client.connection;
    stream.cork();
    process.nextTick(() => stream.uncork());
    return this.client.query(statement);
  }
}
