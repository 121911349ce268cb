import { open, rename, rm, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';

/** Replaces path only once content is complete, and returns the absolute path. */
export async function writeOutputFile(
  path: string,
  content: string | AsyncIterable<string>
): Promise<string> {
  const outputPath = resolve(path);
  const temporaryPath = `${outputPath}.${process.pid}.tmp`;
  const throwWriteError = ({ code }: NodeJS.ErrnoException): never => {
    throw new Error(
      `Cannot write ${outputPath}: ${code === 'ENOENT' ? 'its directory does not exist' : code}`
    );
  };
  const file = await open(temporaryPath, 'wx').catch(throwWriteError);
  try {
    await writeFile(file, content).finally(() => file.close());
    await rename(temporaryPath, outputPath).catch(throwWriteError);
    return outputPath;
  } finally {
    await rm(temporaryPath, { force: true });
  }
}
