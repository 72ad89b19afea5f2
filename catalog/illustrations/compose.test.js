import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { listRenderedPictureIds } from '../compiler/loadSources.js';
import { PICTURE_DIRECTORY } from '../compiler/paths.js';
import { FALLBACK_PICTURE_ID } from '../src/constants.js';
import { composeScene } from './compose.js';
import { loadScenes } from './loadScenes.js';
import { registerRamps } from './palette.js';
import { collectFunctions } from './registry.js';
import { isRenderedFrom } from './render.js';

const readPicture = (id) => readFileSync(join(PICTURE_DIRECTORY, `${id}.webp`));

describe('committed pictures', () => {
  const scenes = loadScenes();
  const pictureIds = listRenderedPictureIds();

  test('are exactly those of the scenes, with the fallback', () => {
    expect(pictureIds).toEqual([...scenes.keys()].sort());
    expect(pictureIds).toContain(FALLBACK_PICTURE_ID);
  });

  test('were rendered from the current drawings', () => {
    const staleIds = pictureIds.filter((id) => !isRenderedFrom(readPicture(id), composeScene(id, scenes)));
    expect(staleIds, 'run "npm run catalog:pictures"').toEqual([]);
  });

  test('total at most 10 MB', () => {
    expect(pictureIds.reduce((total, id) => total + readPicture(id).length, 0)).toBeLessThanOrEqual(10_000_000);
  });
});

describe('composeScene', () => {
  test.each([
    ['Unknown part "missing"', { layers: [['missing']] }],
    ['Unknown ramp "missing"', { layers: [['cube', { ramp: 'missing' }]] }],
    ['Unknown template "missing"', { template: ['missing'] }],
    ['Unknown scene "missing"', { layers: [['scene', { id: 'missing' }]] }],
    ['is not a number', { layers: [['cube', { size: [10] }]] }],
  ])('fails with %s', (expectedMessage, fields) => {
    const scenes = new Map([['sample', { id: 'sample', extras: [], ...fields }]]);
    expect(() => composeScene('sample', scenes)).toThrow(expectedMessage);
  });
});

describe('part modules', () => {
  test('cannot export the same part twice', () => {
    const modules = ['first.js', 'second.js'].map((file) => ({ file, exports: { drawPea: () => [] } }));
    expect(() => collectFunctions(modules, 'draw')).toThrow('Duplicate export drawPea in first.js and second.js');
  });

  test('cannot redefine a ramp', () => {
    expect(() => registerRamps({ tomato: [] }, 'first.js')).toThrow('Duplicate ramp "tomato" in first.js');
  });
});
