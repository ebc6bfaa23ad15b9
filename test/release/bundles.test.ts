import { rmSync } from 'node:fs';
import { join } from 'node:path';

import { ROOT } from './expo-tools';
import { exportedFiles, exportRelease, readJson, shippedBytes, SIZE_LIMIT } from './exported';

const OUTPUT = join(ROOT, '.expo/release-check');

// Bytecode names no files, so the release is exported once more with source maps, from Metro's warm cache.
beforeAll(() => exportRelease(OUTPUT, ['ios', 'android'], '--source-maps'));

afterAll(() => rmSync(OUTPUT, { recursive: true, force: true }));

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  const exported = () => exportedFiles(OUTPUT, platform);

  test('holds the real adapters, and nothing from dev/, test/ or scripts/', () => {
    const sources = readJson(OUTPUT, `${exported().bundle}.map`).sources.map((path) =>
      path.replace(ROOT, ''),
    );
    expect(sources).toContain('/services/native/start.ts');
    expect(sources.filter((path) => /^\/(dev|test|scripts)\//.test(path))).toEqual([]);
  });

  test('stays within the size limit', () => {
    const { bytecode, assets } = shippedBytes(OUTPUT, platform);
    expect(bytecode + assets).toBeLessThanOrEqual(SIZE_LIMIT);
  });

  test('leaves the sounds to the native resources, so each ships once', () => {
    expect(exported().assets.map(({ ext }) => ext)).not.toContain('wav');
  });
});
