/** Builds both release bundles, compiles them with hermesc, and rejects development code in them. */

const { execFile } = require('child_process');
const fs = require('fs');
const os = require('os');
const path = require('path');
const { promisify } = require('util');

const APP_DIRECTORY = path.resolve(__dirname, '..');
const HERMESC_DIRECTORIES = { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' };
const HERMESC_PATH = path.join(
  path.dirname(require.resolve('hermes-compiler/package.json')),
  'hermesc',
  HERMESC_DIRECTORIES[process.platform],
  'hermesc',
);
const FORBIDDEN_SOURCE_PATTERN =
  /^(dev|test|e2e|scripts|__tests__)\/|node_modules\/(react-native-web|react-dom)\//;

const runCommand = promisify(execFile);

function buildBundle(platform, bundlePath) {
  return runCommand(
    process.execPath,
    [
      require.resolve('react-native/cli.js'),
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      // Release builds for Hermes are not minified.
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    {
      cwd: APP_DIRECTORY,
      env: { HOLEWARD_API_URL: 'https://api.holeward.example', ...process.env },
    },
  );
}

async function checkBundle(platform, outputDirectory) {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const bytecodePath = path.join(outputDirectory, `${platform}.hbc`);
  await buildBundle(platform, bundlePath);

  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  const forbiddenSources = sources
    .map(source => path.relative(APP_DIRECTORY, source))
    .filter(source => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains: ${forbiddenSources.join(', ')}`);
  }

  await runCommand(HERMESC_PATH, ['-w', '-O', '-emit-binary', '-out', bytecodePath, bundlePath]);
  const sizeMb = (fs.statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(`${platform}: ${sources.length} modules, ${sizeMb} MB of bytecode`);
}

async function checkPlatform(platform) {
  const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'holeward-bundle-'));
  try {
    await checkBundle(platform, outputDirectory);
  } catch (error) {
    console.error(error.message);
    process.exitCode = 1;
  } finally {
    fs.rmSync(outputDirectory, { recursive: true });
  }
}

// The platforms run concurrently, because on two cores Metro uses only one.
['ios', 'android'].forEach(checkPlatform);
