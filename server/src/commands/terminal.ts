import { translateErrorCode, isErrorCode } from '@komadome/core';
import { InvalidArgumentError } from 'commander';
import type { z } from 'zod';
import { printError } from '../production/printError';

export function printLine(text: string): void {
  process.stdout.write(`${text}\n`);
}

/** Prints rows with aligned columns. */
export function printTable(rows: string[][]): void {
  const columnWidths = rows.reduce<number[]>(
    (widths, row) =>
      row.map((cell, index) => Math.max(cell.length, widths[index] ?? 0)),
    []
  );
  for (const row of rows) {
    const cells = row.map((cell, index) =>
      cell.padEnd(columnWidths[index] ?? 0)
    );
    printLine(cells.join('  ').trimEnd());
  }
}

export function reportFailure(error: unknown): void {
  printError(error);
  process.exitCode = 1;
}

/** Returns a commander parser that accepts full-width characters and surrounding white space. */
export function createArgumentParser<Value>(
  schema: z.ZodType<Value>,
  errorMessage?: string
): (text: string) => Value {
  return (text) => {
    const result = schema.safeParse(text.normalize('NFKC').trim());
    if (result.success) {
      return result.data;
    }
    const message = errorMessage ?? result.error.issues[0]?.message ?? '';
    throw new InvalidArgumentError(
      isErrorCode(message) ? translateErrorCode(message, 'en') : message
    );
  };
}
