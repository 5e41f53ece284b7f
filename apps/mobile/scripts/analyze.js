/** Runs the app's putt analysis on video files: `npm run analyze -- SETUP.json...`. */

require('./registerBabel');
const { analyzeSetupFile } = require('./analyze/analyzeSetupFile');

async function main(setupPaths) {
  if (setupPaths.length === 0) {
    throw new Error('Usage: npm run analyze -- SETUP.json... (see docs/measurement.md)');
  }
  for (const setupPath of setupPaths) {
    console.log(JSON.stringify(await analyzeSetupFile(setupPath)));
  }
}

main(process.argv.slice(2)).catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
