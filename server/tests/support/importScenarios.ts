import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createMemoryStore } from '../../../dev/server/memoryStore/createMemoryStore';
import { importGazetteer } from '../../src/importers/importGazetteer';
import { importLots } from '../../src/importers/lots/importLots';

/** content is a Buffer, a string or an array of lines. */
export async function withTemporaryFile(
  content,
  operation,
  name = 'import.csv'
) {
  const directory = await mkdtemp(join(tmpdir(), 'komadome-import-'));
  const path = join(directory, name);
  try {
    await writeFile(
      path,
      Array.isArray(content) ? content.join('\n') : content
    );
    return await operation(path);
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** Returns what the functions below need of a server, on an empty in-memory store. */
export function createImportTarget() {
  return {
    context: { store: createMemoryStore(), clock: { now: () => new Date(0) } },
  };
}

export function importLotText(
  { context: { store, clock } },
  content,
  options = {}
) {
  return withTemporaryFile(content, (path) =>
    importLots(store, {
      path,
      encoding: 'utf-8',
      isDryRun: false,
      clock,
      onProgress: () => {},
      ...options,
    })
  );
}

export function importGazetteerText({ context }, content, name) {
  return withTemporaryFile(
    content,
    (path) =>
      importGazetteer(context.store, { path, encoding: 'utf-8' }, () => {}),
    name
  );
}
