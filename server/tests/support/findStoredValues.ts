import pg from 'pg';

/** Searches every column of every table of the server's schema, and returns each `table.column` that contains one of values. */
export async function findStoredValues({ databaseUrl }, values) {
  const client = new pg.Client({ connectionString: databaseUrl });
  await client.connect();
  try {
    const { rows: columns } = await client.query(
      `select format('select %L as name from %I where %I::text like any ($1)',
         table_name || '.' || column_name, table_name, column_name) as statement
       from information_schema.columns where table_schema = 'public'`
    );
    const { rows } = await client.query(
      `${columns.map(({ statement }) => statement).join(' union ')} order by name`,
      [values.map((value) => `%${value}%`)]
    );
    return rows.map(({ name }) => name);
  } finally {
    await client.end();
  }
}
