import { execSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { ROOT } from '../write-asset';

const npx = (command: string): string =>
  execSync(`npx --no -- ${command}`, { cwd: ROOT, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] });

function bundledFiles(): string[] {
  const output = mkdtempSync(path.join(tmpdir(), 'sunfetch-'));
  try {
    npx(`expo export --platform ios --platform android --source-maps --no-bytecode --output-dir "${output}"`);
    return readdirSync(output, { recursive: true, encoding: 'utf8' })
      .filter((file) => file.endsWith('.map'))
      .flatMap((file): string[] => JSON.parse(readFileSync(path.join(output, file), 'utf8')).sources);
  } finally {
    rmSync(output, { recursive: true, force: true });
  }
}

/** Native code is linked whether or not any JavaScript imports it. */
function autolinkedFolders(platform: string): string[] {
  const ask = (command: string): string =>
    npx(`expo-modules-autolinking ${command} --platform ${platform} --json`);
  const expo: Record<string, { path: string }> = JSON.parse(ask('search'));
  const others: Record<string, { root: string }> = JSON.parse(ask('react-native-config')).dependencies;
  return [
    ...Object.values(expo).map((module) => module.path),
    ...Object.values(others).map(({ root }) => root),
  ];
}

/** The folder of every package that has code in an iOS or Android release. */
export function shippedPackages(): string[] {
  const files = [...bundledFiles(), ...['ios', 'android'].flatMap(autolinkedFolders)];
  const folders = files.flatMap(
    (file) => /(node_modules\/(@[^/]+\/)?[^/]+\/?)+/.exec(file.replaceAll(path.sep, '/'))?.[0] ?? [],
  );
  return [...new Set(folders.map((folder) => path.resolve(ROOT, folder)))].sort();
}
