/** Builds both release bundles, compiles them with hermesc, and rejects development code in them. */

const { execFileSync } = require('child_process');
const fs = require('fs');
const os = require('os');
const path = require('path');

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

function buildBundle(platform, bundlePath) {
  execFileSync(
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

function checkBundle(platform, outputDirectory) {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const bytecodePath = path.join(outputDirectory, `${platform}.hbc`);
  buildBundle(platform, bundlePath);

  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  const forbiddenSources = sources
    .map(source => path.relative(APP_DIRECTORY, source))
    .filter(source => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains: ${forbiddenSources.join(', ')}`);
  }

  execFileSync(HERMESC_PATH, ['-w', '-O', '-emit-binary', '-out', bytecodePath, bundlePath]);
  const sizeMb = (fs.statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(`${platform}: ${sources.length} modules, ${sizeMb} MB of bytecode`);
}

const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'holeward-bundles-'));
try {
  ['ios', 'android'].forEach(platform => checkBundle(platform, outputDirectory));
} finally {
  fs.rmSync(outputDirectory, { recursive: true });
}
