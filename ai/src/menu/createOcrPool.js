import { fork } from 'node:child_process';
import { getPriority, setPriority } from 'node:os';
import PQueue from 'p-queue';
import { AiError } from '../AiError.js';

const IDLE_TIMEOUT_MS = 60_000;
// Yields to request handling, without starving until the timeout on a busy host.
const WORKER_NICENESS = 4;

/**
 * Returns a pool of at most `concurrency` OCR workers. Each is a process rather than a thread, so
 * that it runs at a lower priority, can be killed mid-page and returns its memory when idle.
 */
export function createOcrPool({ concurrency = 1, idleTimeoutMs = IDLE_TIMEOUT_MS } = {}) {
  const queue = new PQueue({ concurrency });
  const workers = new Set();
  const idleTimers = new Map();

  function stopWorker(worker) {
    clearTimeout(idleTimers.get(worker));
    idleTimers.delete(worker);
    workers.delete(worker);
    worker.kill('SIGKILL');
  }

  function acquireWorker() {
    const [idleWorker] = idleTimers.keys();
    if (idleWorker) {
      clearTimeout(idleTimers.get(idleWorker));
      idleTimers.delete(idleWorker);
      return idleWorker;
    }
    const worker = fork(new URL('./ocrProcess.js', import.meta.url), {
      execArgv: [],
      serialization: 'advanced',
      stdio: 'ignore',
    });
    workers.add(worker);
    worker.on('exit', () => stopWorker(worker)).on('error', () => stopWorker(worker));
    if (worker.pid) setPriority(worker.pid, Math.max(getPriority(), WORKER_NICENESS));
    return worker;
  }

  async function runJob(job, signal) {
    const worker = acquireWorker();
    let rejectJob;
    try {
      const { runs } = await new Promise((resolve, reject) => {
        rejectJob = () => reject(new AiError('ai_unavailable', 'The OCR worker stopped'));
        signal?.addEventListener('abort', rejectJob);
        worker.once('message', resolve).on('exit', rejectJob).on('error', rejectJob).send(job);
      });
      idleTimers.set(worker, setTimeout(stopWorker, idleTimeoutMs, worker));
      return runs;
    } catch (error) {
      stopWorker(worker);
      throw error;
    } finally {
      signal?.removeEventListener('abort', rejectJob);
      worker.off('exit', rejectJob).off('error', rejectJob);
    }
  }

  return {
    /**
     * Returns the runs of text in `image` as `{left, top, right, bottom, readings}`, where a reading
     * is `{text, confidence}`. `signal` cancels a waiting job and kills a running one.
     */
    recognizePage: (job, signal) => queue.add(() => runJob(job, signal), { signal }),
    countWorkers: () => workers.size,
    close: () => workers.forEach(stopWorker),
  };
}
