/** Runs every check in order, quickest first, and stops at the first failure. */

const { spawnSync } = require('child_process');
const { checkServer } = require('./checkServer');

const SCRIPT_NAMES = ['lint', 'test:api', 'test:server', 'test:mobile', 'test:bundles', 'test:e2e'];

checkServer();

for (const scriptName of SCRIPT_NAMES) {
  const { status } = spawnSync(`npm run ${scriptName}`, { shell: true, stdio: 'inherit' });
  if (status !== 0) {
    console.error(`npm run ${scriptName} failed`);
    process.exit(1);
  }
}
