import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';
import { expect, test } from 'vitest';
import { SCENARIOS } from './scenarios.js';
import { listViewNames } from './visitViews.js';

/** It holds only a native control, which a browser cannot draw. */
const NATIVE_ONLY_NAMES = ['IosDateTimeSheet'];

test('the scenarios name every screen and sheet of the client', async () => {
  const paths = await readdir(new URL('../../client/src', import.meta.url), { recursive: true });
  const expectedNames = paths
    .map((path) => basename(path, '.js'))
    .filter((name) => /^[A-Z]\w*(Screen|Sheet|Modal|Panel)$/.test(name));
  const viewNames = Object.values(SCENARIOS).flatMap(({ views }) => listViewNames(views));
  const componentNames = viewNames.map((name) => name.split('/')[0]);
  expect(new Set([...componentNames, ...NATIVE_ONLY_NAMES])).toEqual(new Set(expectedNames));
});
