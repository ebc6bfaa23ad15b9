import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

export const ROOT = path.join(__dirname, '..');

export function assetPath(name: string): string {
  return path.join(ROOT, 'assets', name);
}

export function writeAsset(name: string, content: string | Uint8Array): void {
  mkdirSync(path.dirname(assetPath(name)), { recursive: true });
  writeFileSync(assetPath(name), content);
}

/** JSON with one entry a line, which stays small and still gives a readable diff. */
export function jsonLines(value: object): string {
  if (Array.isArray(value)) return `[\n${value.map((item) => JSON.stringify(item)).join(',\n')}\n]`;
  const lines = Object.entries(value).map(([key, item]) => `${JSON.stringify(key)}:${JSON.stringify(item)}`);
  return `{\n${lines.join(',\n')}\n}`;
}
