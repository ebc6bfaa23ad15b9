import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const ROOT = join(__dirname, '../..');

const BUILD_INPUTS = [
  'package.json',
  'app.config.ts',
  'assets/images',
  'assets/sounds',
  'modules',
  'plugins',
];

export function npx(cwd, args, env = {}) {
  return execFileSync('npx', ['--no', '--', ...args], {
    cwd,
    encoding: 'utf8',
    stdio: 'pipe',
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      SUNFETCH_CRITICAL_ALERTS: '0',
      ...env,
    },
  });
}

/** Prebuild writes android/ and ios/ and edits package.json, so it runs in a copy. */
export function scratchCopy() {
  const folder = mkdtempSync(join(tmpdir(), 'sunfetch-'));
  for (const input of BUILD_INPUTS) cpSync(join(ROOT, input), join(folder, input), { recursive: true });
  symlinkSync(join(ROOT, 'node_modules'), join(folder, 'node_modules'), 'junction');
  return folder;
}
