import type pg from 'pg';

/** A Map whose entries also go to PostgreSQL when there is a pool. Reads never wait. */
export class FakeCollection<Value> {
  private readonly pendingWrites = new Map<string, Promise<unknown>>();

  constructor(
    private readonly entries: Map<string, Value>,
    private readonly persistEntry: (
      key: string,
      value: Value
    ) => Promise<unknown>
  ) {}

  get(key: string): Value | undefined {
    return this.entries.get(key);
  }

  listValues(): Value[] {
    return [...this.entries.values()];
  }

  /** The value is readable at once. Writes of one key reach the database in order. */
  async set(key: string, value: Value): Promise<Value> {
    this.entries.set(key, value);
    const write = Promise.resolve(this.pendingWrites.get(key)).then(() =>
      this.persistEntry(key, value)
    );
    this.pendingWrites.set(key, write);
    await write.finally(
      () =>
        this.pendingWrites.get(key) === write && this.pendingWrites.delete(key)
    );
    return value;
  }
}

/** The state of the fakes. On PostgreSQL it lives in the dev schema, so it survives a restart. */
export class FakeState {
  private constructor(private readonly pool: pg.Pool | null) {}

  static async open(pool: pg.Pool | null): Promise<FakeState> {
    await pool?.query(`
      create schema if not exists dev;
      create table if not exists dev.state (
        collection text, key text, value jsonb not null, sequence_no bigserial, primary key (collection, key)
      )`);
    return new FakeState(pool);
  }

  async openCollection<Value>(name: string): Promise<FakeCollection<Value>> {
    const stored = await this.pool?.query<{ key: string; value: Value }>(
      'select key, value from dev.state where collection = $1 order by sequence_no',
      [name]
    );
    return new FakeCollection(
      new Map(stored?.rows.map(({ key, value }) => [key, value])),
      async (key, value) =>
        this.pool?.query(
          'insert into dev.state values ($1, $2, $3) on conflict (collection, key) do update set value = excluded.value',
          [name, key, JSON.stringify(value)]
        )
    );
  }
}
