/** Checks the server's prerequisites, and exits with the cause when one is missing. */

const { spawnSync } = require('child_process');

const PYTHON_ARGUMENTS = ['-C', 'apps/server', 'run', 'python'];

function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

function runManagementCommand(commandArguments, failureMessage) {
  const { status } = spawnSync('poetry', [...PYTHON_ARGUMENTS, 'manage.py', ...commandArguments], {
    stdio: 'inherit',
  });
  if (status !== 0) {
    exitWithMessage(failureMessage);
  }
}

function checkServer() {
  const { error, status } = spawnSync('poetry', [
    ...PYTHON_ARGUMENTS,
    '-c',
    'import rest_framework',
  ]);
  if (error) {
    exitWithMessage('Poetry is not on PATH. Install it, then run: poetry -C apps/server install');
  }
  if (status !== 0) {
    exitWithMessage("The server's packages are missing. Run: poetry -C apps/server install");
  }
  runManagementCommand(
    ['ensure_database'],
    'Start PostgreSQL, or set DATABASE_URL to the address of a running one.',
  );
}

module.exports = { checkServer, runManagementCommand };
