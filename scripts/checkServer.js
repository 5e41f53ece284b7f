/** Checks the server's prerequisites, and exits with the cause when one is missing. */

const { spawnSync } = require('child_process');

function runPython(pythonArguments, options) {
  return spawnSync('poetry', ['-C', 'apps/server', 'run', 'python', ...pythonArguments], options);
}

function findProblem() {
  const importResult = runPython(['-c', 'import rest_framework']);
  if (importResult.error) {
    return 'Poetry is not on PATH. Install it, then run: poetry -C apps/server install';
  }
  if (importResult.status !== 0) {
    return "The server's packages are missing. Run: poetry -C apps/server install";
  }
  if (runPython(['manage.py', 'ensure_database'], { stdio: 'inherit' }).status !== 0) {
    return 'The server needs a running PostgreSQL at DATABASE_URL.';
  }
  return null;
}

const problem = findProblem();
if (problem) {
  console.error(problem);
  process.exitCode = 1;
}
