import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const MAIN_PATH = fileURLToPath(new URL('../../backend/src/main.js', import.meta.url));

/**
 * Starts the production entry `mainPath` as a child process, on a free port, with the variables
 * `environment`. Resolves to `{url, pid, exitPromise, isRunning, sendSignal, kill}`. `exitPromise`
 * resolves to `[exitCode, signal]`; `kill()` sends SIGKILL and waits for the exit.
 */
export async function startServerProcess({ environment, workingDirectory, mainPath = MAIN_PATH }) {
  const child = spawn(process.execPath, [mainPath], {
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
    exitPromise,
    sendSignal: (signal) => child.kill(signal),
    isRunning: () => child.exitCode === null && child.signalCode === null,
    async kill() {
      child.kill('SIGKILL');
      await exitPromise;
    },
  };
}
