import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { fileURLToPath } from 'node:url';

const MAX_BYTECODE_BYTES = 5_500_000;
const APP_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const ROOT_DIRECTORY = path.dirname(APP_DIRECTORY);
const HERMESC_PATH = path.join(
  ROOT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' }[
    process.platform
  ],
  'hermesc'
);

/** The Linux compiler is a static x86-64 binary, so other architectures run it in QEMU. */
function runHermesCompiler(options) {
  return process.platform === 'linux' && process.arch !== 'x64'
    ? execFileSync('qemu-x86_64', [HERMESC_PATH, ...options])
    : execFileSync(HERMESC_PATH, options);
}
const UNLINKED_PACKAGES = {
  ios: ['react-native-vision-camera-barcode-scanner'],
  android: [],
};

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function runReactNativeCli(...cliArguments) {
  const cliPath = createRequire(import.meta.url).resolve('react-native/cli.js');
  return execFileSync(process.execPath, [cliPath, ...cliArguments], {
    cwd: APP_DIRECTORY,
    encoding: 'utf8',
  });
}

const nativePackages = Object.keys(
  readJson(path.join(APP_DIRECTORY, 'package.json')).dependencies
).filter(
  (name) =>
    name.includes('react-native') &&
    readdirSync(path.join(ROOT_DIRECTORY, 'node_modules', name)).includes(
      'android'
    )
);
const autolinkedPackages = JSON.parse(runReactNativeCli('config')).dependencies;

for (const platform of ['ios', 'android']) {
  describe(`${platform} release bundle`, () => {
    const outputDirectory = mkdtempSync(
      path.join(tmpdir(), 'komadome-bundle-')
    );
    const bundlePath = path.join(outputDirectory, 'main.jsbundle');
    let sourcePaths;

    before(() => {
      // Gradle and Xcode pass the same options to Metro and to Hermes.
      runReactNativeCli(
        'bundle',
        '--entry-file=index.js',
        `--platform=${platform}`,
        '--dev=false',
        '--minify=false',
        `--bundle-output=${bundlePath}`,
        `--sourcemap-output=${bundlePath}.map`,
        `--assets-dest=${outputDirectory}`
      );
      // Metro's virtual modules have no absolute path.
      sourcePaths = readJson(`${bundlePath}.map`)
        .sources.filter(path.isAbsolute)
        .map((source) =>
          path.relative(ROOT_DIRECTORY, source).replaceAll(path.sep, '/')
        );
    });
    after(() => rmSync(outputDirectory, { recursive: true }));

    test('holds only the app, core and dependencies, and no test', () => {
      const shippedPathPattern =
        /^(app\/(index\.js|app\.json)$|(app|core)\/src\/(?!.*\.test\.)|((app|core)\/)?node_modules\/)/;
      assert.ok(sourcePaths.includes('app/src/App.tsx'));
      assert.deepEqual(
        sourcePaths.filter((source) => !shippedPathPattern.test(source)),
        []
      );
    });

    test('compiles with Hermes to at most 5.5 MB of bytecode', (context) => {
      const bytecodePath = `${bundlePath}.hbc`;
      runHermesCompiler([
        '-O',
        '-w',
        '-emit-binary',
        '-output-source-map',
        '-out',
        bytecodePath,
        bundlePath,
      ]);
      const byteCount = statSync(bytecodePath).size;
      context.diagnostic(
        `${platform} bytecode: ${(byteCount / 1e6).toFixed(2)} MB`
      );
      assert.ok(
        byteCount <= MAX_BYTECODE_BYTES,
        `Bytecode must be at most ${MAX_BYTECODE_BYTES} bytes, received ${byteCount}`
      );
    });

    test('autolinks every native library of the platform', () => {
      assert.ok(nativePackages.includes('react-native-keychain'));
      assert.deepEqual(
        nativePackages.filter(
          (name) => !autolinkedPackages[name]?.platforms[platform]
        ),
        UNLINKED_PACKAGES[platform]
      );
    });

    test('imports no library that is not linked', () => {
      assert.deepEqual(
        nativePackages.filter(
          (name) =>
            !autolinkedPackages[name]?.platforms[platform] &&
            sourcePaths.some((source) =>
              source.startsWith(`node_modules/${name}/`)
            )
        ),
        []
      );
    });
  });
}
