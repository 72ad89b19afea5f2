/** Returns a function that runs async tasks one at a time, in the order of the calls. */
export function createMutex() {
  let tail = Promise.resolve();
  return function runExclusive(task) {
    const result = tail.then(task);
    tail = result.catch(() => {});
    return result;
  };
}
