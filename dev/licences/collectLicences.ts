import { existsSync, readdirSync, readFileSync, realpathSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const APP_DIRECTORY = fileURLToPath(new URL('../../app', import.meta.url));
export const LICENCES_PATH = join(
  APP_DIRECTORY,
  'src/components/settings/utils/licences.json'
);

/** Dependencies that run only on the build machine. Neither they nor their own dependencies reach a phone. */
const BUILD_TOOL_PATTERN =
  /^(@types\/|@expo\/|babel-plugin-|@react-native\/(codegen|community-cli-plugin|gradle-plugin)$|(commander|hermes-compiler|loose-envify|metro-source-map|react-devtools-core|tinyglobby|yargs)$)/;
const NOTICE_FILE_PATTERN = /licen[cs]e|^copying|^notice/i;

interface Manifest {
  name: string;
  private?: boolean;
  license?: string;
  author?: string | { name: string };
  dependencies?: Record<string, string>;
}

interface Licences {
  fontText: string;
  /** Each distinct paragraph once, because most notices differ only in their copyright line. */
  paragraphs: string[];
  packages: { name: string; licenceName: string; paragraphIndexes: number[] }[];
}

function readManifest(directory: string): Manifest {
  return JSON.parse(
    readFileSync(join(directory, 'package.json'), 'utf8')
  ) as Manifest;
}

/** Searches the lookup paths, because require.resolve fails for a package that does not export package.json. */
function findPackageDirectory(
  name: string,
  dependentDirectory: string
): string {
  const directory = createRequire(join(dependentDirectory, 'package.json'))
    .resolve.paths(`${name}/package.json`)
    ?.map((path) => join(path, name))
    .find(existsSync);
  if (!directory) {
    throw new Error(
      `${name}, a dependency of ${dependentDirectory}, is not installed`
    );
  }
  return realpathSync(directory);
}

function listPackageDirectories(rootDirectory: string): string[] {
  const directories = new Set([rootDirectory]);
  // A Set's iterator also visits the values that are added during iteration.
  for (const directory of directories) {
    Object.keys(readManifest(directory).dependencies ?? {})
      .filter((name) => !BUILD_TOOL_PATTERN.test(name))
      .forEach((name) =>
        directories.add(findPackageDirectory(name, directory))
      );
  }
  return [...directories];
}

/** Removes hard line wraps and horizontal rules, which do not fit a phone's width. */
function readParagraphs(path: string): string[] {
  return readFileSync(path, 'utf8')
    .replace(/^\s*[-=*]{3,}\s*$/gm, '')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

/** A package without a notice file is credited from its manifest. */
function readNotice(
  directory: string,
  { author, license }: Manifest
): string[] {
  const paragraphs = readdirSync(directory)
    .filter((fileName) => NOTICE_FILE_PATTERN.test(fileName))
    .sort()
    .flatMap((fileName) => readParagraphs(join(directory, fileName)));
  const authorName = typeof author === 'string' ? author : author?.name;
  return paragraphs.length > 0
    ? paragraphs
    : [
        ...(authorName ? [`Author: ${authorName}`] : []),
        `https://spdx.org/licenses/${license}.html`,
      ];
}

/** Collects the notices of the font and of every direct and indirect runtime dependency of the app. */
export function collectLicences(): Licences {
  const notices = new Map<
    string,
    { licenceName: string; paragraphs: string[] }
  >();
  for (const directory of listPackageDirectories(APP_DIRECTORY)) {
    const manifest = readManifest(directory);
    if (manifest.private || notices.has(manifest.name)) {
      continue;
    }
    const paragraphs = readNotice(directory, manifest);
    // A licence file starts with the licence's name.
    notices.set(manifest.name, {
      licenceName: manifest.license ?? String(paragraphs[0]),
      paragraphs,
    });
  }
  const sortedNotices = [...notices].sort(([first], [second]) =>
    first < second ? -1 : 1
  );
  const paragraphs = [
    ...new Set(sortedNotices.flatMap(([, notice]) => notice.paragraphs)),
  ];
  return {
    fontText: readParagraphs(join(APP_DIRECTORY, 'assets/fonts/OFL.txt')).join(
      '\n\n'
    ),
    paragraphs,
    packages: sortedNotices.map(([name, notice]) => ({
      name,
      licenceName: notice.licenceName,
      paragraphIndexes: notice.paragraphs.map((paragraph) =>
        paragraphs.indexOf(paragraph)
      ),
    })),
  };
}
