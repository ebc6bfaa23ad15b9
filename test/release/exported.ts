import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { npx, ROOT } from './expo-tools';

/** An empty app on the same libraries takes 5.2 MB. */
export const SIZE_LIMIT = 6_700_000;

export function exportRelease(folder: string, platforms: string[], ...flags: string[]) {
  const chosen = platforms.flatMap((platform) => ['--platform', platform]);
  npx(ROOT, ['expo', 'export', ...chosen, ...flags, '--output-dir', folder]);
}

export const readJson = (folder: string, path: string) =>
  JSON.parse(readFileSync(join(folder, path), 'utf8'));

export const exportedFiles = (folder: string, platform: string) =>
  readJson(folder, 'metadata.json').fileMetadata[platform];

export function shippedBytes(folder: string, platform: string) {
  const { bundle, assets } = exportedFiles(folder, platform);
  const sizeOf = (path: string) => statSync(join(folder, path)).size;
  const paths = new Set<string>(assets.map(({ path }) => path));
  return { bytecode: sizeOf(bundle), assets: [...paths].reduce((sum, path) => sum + sizeOf(path), 0) };
}
