import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

/** Like `values.map(mapValue)`, letting the process serve other requests after each value. */
export async function mapWithYields(values, mapValue) {
  const results = [];
  for (const value of values) {
    results.push(await mapValue(value));
    await yieldToEventLoop();
  }
  return results;
}
