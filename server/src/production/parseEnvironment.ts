import type { z } from 'zod';

export type Environment = Record<string, string | undefined>;

/** A blank variable counts as unset. The error lists every missing or invalid variable and quotes no value. */
export function parseEnvironment<Variables>(
  schema: z.ZodType<Variables>,
  environment: Environment = process.env
): Variables {
  const values: Environment = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [
      name,
      value?.trim() || undefined,
    ])
  );
  const result = schema.safeParse(values);
  if (result.success) {
    return result.data;
  }
  const lines = result.error.issues.map(({ code, path, message }) => {
    const isMissing = code !== 'custom' && !values[String(path[0])];
    return `  ${path.join('.')}: ${isMissing ? 'Missing' : message}`;
  });
  throw new Error(
    [
      'Set these variables in the environment or in .env (see docs/deployment.md):',
      ...new Set(lines),
    ].join('\n')
  );
}
