// Runs the parts of a native build that need no SDK. The tests in
// test/unit/native compare both projects with the JavaScript.
import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { Language, Parser } from 'web-tree-sitter';
import { ROOT_DIRECTORY, runReactNative } from './reactNativeCli.js';

const PLATFORMS = ['android', 'ios'];
const CODEGEN_DIRECTORY = 'build/codegen';

function readPackage(directory) {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

function listFiles(directory, extension) {
  return readdirSync(directory, { recursive: true })
    .filter(name => name.endsWith(extension))
    .map(name => path.join(directory, name));
}

function listNativePackageNames() {
  return Object.keys(readPackage('.').dependencies).filter(name =>
    existsSync(`node_modules/${name}/android`),
  );
}

function checkAutolinking(packageNames) {
  const { dependencies, project } = JSON.parse(runReactNative(['config']));
  for (const platform of PLATFORMS) {
    assert(project[platform], `The CLI found no ${platform} project`);
    for (const name of packageNames) {
      assert(
        dependencies[name]?.platforms[platform],
        `${name} is not autolinked on ${platform}`,
      );
    }
  }
  console.log(`Autolinking: ${packageNames.length} libraries`);
}

function checkCodegen(packageNames, platform) {
  const outputDirectory = path.join(CODEGEN_DIRECTORY, platform);
  rmSync(outputDirectory, { recursive: true, force: true });
  runReactNative([
    'codegen',
    '--platform',
    platform,
    '--outputPath',
    outputDirectory,
  ]);

  const headerPaths = listFiles(outputDirectory, '.h');
  const specNames = packageNames
    .map(name => readPackage(`node_modules/${name}`).codegenConfig)
    .filter(config => config && !config.includesGeneratedCode)
    .map(config => config.name);
  for (const specName of specNames) {
    assert(
      headerPaths.some(headerPath => headerPath.includes(specName)),
      `Codegen wrote no ${platform} header for ${specName}`,
    );
  }
  console.log(`Codegen (${platform}): ${specNames.length} specs`);
}

async function checkSyntax(grammar, filePaths) {
  const parser = new Parser();
  parser.setLanguage(
    await Language.load(
      `node_modules/tree-sitter-wasms/out/tree-sitter-${grammar}.wasm`,
    ),
  );
  for (const filePath of filePaths) {
    const { rootNode } = parser.parse(readFileSync(filePath, 'utf8'));
    assert(!rootNode.hasError, `${filePath} has a syntax error`);
  }
  console.log(`Syntax (${grammar}): ${filePaths.length} parsed`);
}

process.chdir(ROOT_DIRECTORY);

const nativePackageNames = listNativePackageNames();
checkAutolinking(nativePackageNames);
PLATFORMS.forEach(platform => checkCodegen(nativePackageNames, platform));

await Parser.init();
await checkSyntax('kotlin', listFiles('android/app/src', '.kt'));
await checkSyntax('swift', listFiles('ios/Dawnate', '.swift'));
await checkSyntax('ruby', ['ios/Podfile', 'Gemfile']);
