// Checks what can be checked of the Android and iOS apps without either SDK.
import { execFile } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

const PLATFORMS = ['android', 'ios'];
const OUTPUT_DIRECTORY = '.cache/native';
const API_URL = 'https://api.example.com';
const FORBIDDEN_MODULE_PATTERN = /^(dev|e2e)\/|\.test\.tsx?$|node_modules\/(react-native-web|react-dom)\//;

const BINARY_DIRECTORY = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' }[process.platform];
const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${BINARY_DIRECTORY}/hermesc`;
// hermes-compiler has no VM. This older one cannot load current bytecode, but runs a JavaScript bundle.
const HERMES_VM = `node_modules/hermes-engine-cli/${BINARY_DIRECTORY}/hermes`;

async function runCommand(command, parameters) {
  const env = { ...process.env, KAIZHANG_API_URL: API_URL };
  try {
    const { stdout } = await promisify(execFile)(command, parameters, { env, maxBuffer: Infinity });
    return stdout;
  } catch (error) {
    throw new Error(`${error.message}\n${error.stdout ?? ''}`);
  }
}

function runReactNativeCli(...parameters) {
  return runCommand(process.execPath, ['node_modules/react-native/cli.js', ...parameters]);
}

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

/** Skips minification, as the Gradle and Xcode builds do for Hermes. */
async function buildBundle(name, entryFile, platform) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${name}.bundle`;
  await runReactNativeCli(
    ...['bundle', '--platform', platform, '--entry-file', entryFile, '--dev', 'false', '--minify', 'false'],
    ...['--bundle-output', bundlePath, '--sourcemap-output', `${bundlePath}.map`]
  );
  return bundlePath;
}

function checkBundleContent(bundlePath) {
  const { sources } = readJson(`${bundlePath}.map`);
  const modulePaths = sources.map((source) => path.relative('.', source).replaceAll(path.sep, '/'));
  const forbiddenPaths = modulePaths.filter((modulePath) => FORBIDDEN_MODULE_PATTERN.test(modulePath));
  if (!modulePaths.includes('app/App.tsx')) {
    throw new Error(`${bundlePath}.map does not list app/App.tsx`);
  }
  if (forbiddenPaths.length > 0) {
    throw new Error(`${bundlePath} contains development modules: ${forbiddenPaths.join(', ')}`);
  }
  if (!readFileSync(bundlePath, 'utf8').includes(API_URL)) {
    throw new Error(`${bundlePath} does not contain KAIZHANG_API_URL=${API_URL}`);
  }
  return modulePaths.length;
}

async function checkBundle(platform, bundlePath) {
  const moduleCount = checkBundleContent(bundlePath);
  // Optimization would take eight times as long, and source that Hermes cannot compile fails without it too.
  await runCommand(HERMES_COMPILER, ['-O0', '-w', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath]);
  console.log(`${platform}: ${moduleCount} modules, none from dev/, compiled to Hermes bytecode`);
}

async function checkAutolinking() {
  const { dependencies: linkedPackages } = JSON.parse(await runReactNativeCli('config'));
  const nativePackages = Object.keys(readJson('package.json').dependencies).filter((name) =>
    existsSync(`node_modules/${name}/android/build.gradle`)
  );
  for (const platform of PLATFORMS) {
    const unlinkedPackages = nativePackages.filter((name) => !linkedPackages[name]?.platforms[platform]);
    if (unlinkedPackages.length > 0) {
      throw new Error(`Not autolinked on ${platform}: ${unlinkedPackages.join(', ')}`);
    }
  }
  console.log(`autolinking: ${nativePackages.length} native packages on both platforms`);
}

async function runHermesSmokeTest() {
  const bundlePath = await buildBundle('smoke-test', 'dev/hermes/smokeTest.ts', 'android');
  const output = await runCommand(HERMES_VM, ['-w', bundlePath]);
  console.log(`Hermes VM: ${output.trim()}`);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
const androidBuild = buildBundle('android', 'index.js', 'android');
const iosBuild = buildBundle('ios', 'index.js', 'ios');
const results = await Promise.allSettled([
  androidBuild.then((bundlePath) => checkBundle('android', bundlePath)),
  iosBuild.then((bundlePath) => checkBundle('ios', bundlePath)),
  // By then most of the smoke test's modules are in Metro's cache.
  androidBuild.then(runHermesSmokeTest),
  checkAutolinking(),
]);
const errors = new Set(results.filter(({ status }) => status === 'rejected').map(({ reason }) => reason));
for (const error of errors) {
  console.error(error.message);
  process.exitCode = 1;
}
