import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { beforeAll, expect, test } from 'vitest';
import { runExpo } from '../browser/runExpo.js';

const API_URL = 'https://api.example.com';
const BYTES_PER_MB = 1_000_000;

let outputDirectory;
const readJson = async (path) => JSON.parse(await readFile(join(outputDirectory, path), 'utf8'));

async function measureMegabytes(paths) {
  const files = await Promise.all(
    [...new Set(paths)].map((path) => stat(join(outputDirectory, path))),
  );
  return (files.reduce((total, { size }) => total + size, 0) / BYTES_PER_MB).toFixed(2);
}

beforeAll(async () => {
  outputDirectory = await mkdtemp(join(tmpdir(), 'tsugimeshi-export-'));
  await runExpo('client', ['export', '--source-maps', '--output-dir', outputDirectory], {
    EXPO_PUBLIC_API_URL: API_URL,
  });
  return () => rm(outputDirectory, { recursive: true });
});

test.each(['ios', 'android'])(
  'the %s bundle is Hermes bytecode with the server address and no file from dev/',
  async (platform) => {
    const { bundle, assets } = (await readJson('metadata.json')).fileMetadata[platform];
    expect(bundle).toMatch(/\.hbc$/);
    expect((await readFile(join(outputDirectory, bundle))).includes(API_URL)).toBe(true);

    // Source paths start at the repository's root.
    const { sources } = await readJson(`${bundle}.map`);
    expect(sources).toContain('/client/src/App.js');
    expect(
      sources.filter((path) => /^\/(dev|tests|bench|backend|ai)\/|react-native-web/.test(path)),
    ).toEqual([]);

    const bundleMb = await measureMegabytes([bundle]);
    const assetsMb = await measureMegabytes(assets.map(({ path }) => path));
    console.info(`${platform}: bundle ${bundleMb} MB, ${assets.length} assets ${assetsMb} MB`);
  },
);
