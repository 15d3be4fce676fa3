// Builds both release bundles and compiles them to Hermes bytecode.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY, runReactNative } from './reactNativeCli.js';

const OUTPUT_DIRECTORY = 'build/bundles';
const API_URL = 'https://api.example.org';
const PRODUCT_ENTRIES = [
  'index.js',
  'App.jsx',
  'app.json',
  'package.json',
  'src',
  'node_modules',
];
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function buildBundle(platform, bundlePath) {
  runReactNative(
    [
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=true',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    { DAWNATE_API_URL: API_URL },
  );
}

function checkContents(bundlePath) {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const unexpectedPaths = sources
    .filter(source => path.isAbsolute(source))
    .map(source => path.relative(ROOT_DIRECTORY, source))
    .filter(source => !PRODUCT_ENTRIES.includes(source.split(path.sep)[0]));
  assert(
    unexpectedPaths.length === 0,
    `${bundlePath} contains non-product modules: ${unexpectedPaths.join(', ')}`,
  );
  assert(
    readFileSync(bundlePath, 'utf8').includes(API_URL),
    `${bundlePath} does not contain DAWNATE_API_URL`,
  );
}

function compileBytecode(bundlePath, bytecodePath) {
  const compilerPath = `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`;
  execFileSync(compilerPath, [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
}

function formatSize(filePath) {
  return `${(statSync(filePath).size / 1e6).toFixed(2)} MB`;
}

process.chdir(ROOT_DIRECTORY);
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

for (const platform of ['android', 'ios']) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  buildBundle(platform, bundlePath);
  checkContents(bundlePath);
  compileBytecode(bundlePath, bytecodePath);
  console.log(
    `${platform}: ${formatSize(bundlePath)} minified, ${formatSize(bytecodePath)} of bytecode`,
  );
}
