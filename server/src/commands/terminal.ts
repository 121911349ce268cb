import { translateErrorCode, isErrorCode } from '@komadome/core';
import { InvalidArgumentError, Option } from 'commander';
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

/** Requires extension, so that the file opens in the right program and replaces no file of another kind. */
export function createOutputOption(extension: '.csv' | '.html'): Option {
  return new Option('-o, --output <file>', `the ${extension} file to write`)
    .makeOptionMandatory()
    .argParser((path) => {
      if (!path.toLowerCase().endsWith(extension)) {
        throw new InvalidArgumentError(
          `Expected a file name that ends in ${extension}.`
        );
      }
      return path;
    });
}
