/** Adds the `server` fixture: Django with its own database, clip directory and SMTP listener. */

import { execFile, spawn } from 'child_process';
import { once } from 'events';
import fs from 'fs/promises';
import os from 'os';
import path from 'path';
import { promisify } from 'util';
import { test as base } from './fixtures';
import startMailbox from './mailbox';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../../server');
const STARTUP_TIMEOUT_MS = 180_000;

const runFile = promisify(execFile);

function buildDatabaseUrl(databaseName) {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres:///holeward');
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Resolves to the address that Uvicorn logs once it listens. */
function waitForUrl(serverProcess) {
  let output = '';
  return new Promise((resolve, reject) => {
    serverProcess.stderr.on('data', chunk => {
      output += chunk;
      const url = output.match(/running on (http:\S+) /)?.[1];
      if (url) {
        resolve(url);
      }
    });
    serverProcess.on('close', () => reject(new Error(`The server exited:\n${output}`)));
  });
}

// eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern
async function provideServer({}, provideFixture) {
  const cleanups = [];
  try {
    const mailbox = await startMailbox();
    cleanups.push(mailbox.stopMailbox);
    const clipDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'holeward_e2e_'));
    cleanups.push(() => fs.rm(clipDirectory, { recursive: true }));

    const databaseName = path.basename(clipDirectory).toLowerCase();
    const options = {
      cwd: SERVER_DIRECTORY,
      env: {
        ...process.env,
        CLIP_DIRECTORY: clipDirectory,
        DATABASE_URL: buildDatabaseUrl(databaseName),
        DJANGO_SETTINGS_MODULE: 'config.settings.development',
        EMAIL_URL: mailbox.url,
      },
    };
    const python = (
      await runFile('poetry', ['env', 'info', '--executable'], options)
    ).stdout.trim();
    const runCommand = (...parameters) => runFile(python, ['manage.py', ...parameters], options);

    await runCommand('ensure_database');
    const dropScript = `from dev.database import drop_database; drop_database("${databaseName}")`;
    cleanups.push(() => runCommand('shell', '--command', dropScript));
    await runCommand('migrate');

    const serverProcess = spawn(python, ['manage.py', 'runserver', '--noreload', '127.0.0.1:0'], {
      ...options,
      stdio: ['ignore', 'ignore', 'pipe'],
    });
    const exit = once(serverProcess, 'exit');
    const killServer = () => serverProcess.kill('SIGKILL');
    process.once('exit', killServer);
    cleanups.push(async () => {
      killServer();
      await exit;
    });

    const url = await waitForUrl(serverProcess);
    await provideFixture({ url, clipDirectory, getCode: mailbox.getCode, runCommand });
  } finally {
    for (const runCleanup of cleanups.reverse()) {
      await runCleanup();
    }
  }
}

export const test = base.extend({
  server: [provideServer, { scope: 'worker', timeout: STARTUP_TIMEOUT_MS }],
});
