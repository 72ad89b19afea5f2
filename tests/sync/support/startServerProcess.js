import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const MAIN_PATH = fileURLToPath(new URL('../../../backend/src/main.js', import.meta.url));

/**
 * Starts the production entry as a child process, on a free port, with the variables `environment`.
 * Resolves to `{url, pid, isRunning, kill}`; `kill()` sends SIGKILL and waits for the exit.
 */
export async function startServerProcess({ environment, workingDirectory }) {
  const child = spawn(process.execPath, [MAIN_PATH], {
    cwd: workingDirectory,
    env: { ...environment, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitPromise = once(child, 'exit');
  const logLines = createInterface(child.stdout);
  const port = await new Promise((resolve, reject) => {
    logLines.on('line', (line) => {
      if (line.includes('server listening')) resolve(JSON.parse(line).port);
    });
    exitPromise.then(() => reject(new Error('The server exited before listening')));
  });
  // The remaining log is discarded unparsed.
  logLines.close();
  child.stdout.resume();
  return {
    url: `http://127.0.0.1:${port}`,
    pid: child.pid,
    isRunning: () => child.exitCode === null && child.signalCode === null,
    async kill() {
      child.kill('SIGKILL');
      await exitPromise;
    },
  };
}
