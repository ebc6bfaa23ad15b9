import { readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { npx, ROOT } from './expo-tools';

const OUTPUT = join(ROOT, '.expo/release-check');
const readJson = (path) => JSON.parse(readFileSync(join(OUTPUT, path), 'utf8'));

// Bytecode names no files, so the release is exported once more with source maps, from Metro's warm cache.
beforeAll(() => {
  npx(ROOT, ['expo', 'export', '-p', 'ios', '-p', 'android', '--source-maps', '--output-dir', OUTPUT]);
});

afterAll(() => rmSync(OUTPUT, { recursive: true, force: true }));

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  const exported = () => readJson('metadata.json').fileMetadata[platform];

  test('holds the real adapters, and nothing from dev/, test/ or scripts/', () => {
    const sources = readJson(`${exported().bundle}.map`).sources.map((path) => path.replace(ROOT, ''));
    expect(sources).toContain('/services/native/start.ts');
    expect(sources.filter((path) => /^\/(dev|test|scripts)\//.test(path))).toEqual([]);
  });

  test('leaves the sounds to the native resources, so each ships once', () => {
    expect(exported().assets.map(({ ext }) => ext)).not.toContain('wav');
  });
});
