import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig, type Project } from '@playwright/test';

const APP_URL = process.env.APP_URL;
const CHROMIUM = process.env.CHROMIUM;
const PATH = process.env.PATH ?? '';
const TEST_PORT = process.env.TEST_PORT ?? '8099';

function findChromium(): string {
  const names = CHROMIUM ? [CHROMIUM] : ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];
  const found = names
    .flatMap((name) => PATH.split(path.delimiter).map((directory) => path.resolve(directory, name)))
    .find((file) => existsSync(file));
  if (!found) throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM to its path.');
  return found;
}

const baseURL = APP_URL ?? `http://127.0.0.1:${TEST_PORT}`;

// Reduced motion stops the looping animations, so that a layout is stable when it is measured or captured.
const SCREENS_PROJECT: Project = {
  testDir: 'test/screens',
  use: { contextOptions: { reducedMotion: 'reduce' } },
};

export default defineConfig({
  projects: [
    { name: 'browser', testDir: 'test/browser' },
    { name: 'screens', ...SCREENS_PROJECT },
    { name: 'screenshots', ...SCREENS_PROJECT, testMatch: 'screenshots.ts' },
  ],
  fullyParallel: true,
  workers: '100%',
  retries: process.env.CI ? 1 : 0,
  forbidOnly: Boolean(process.env.CI),
  timeout: 60_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    // Unlike any zone that the tests give the phone, so that a read of the browser's own zone shows.
    timezoneId: 'Pacific/Auckland',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: APP_URL
    ? undefined
    : { command: `npx sirv dev/dist --single --quiet --host 127.0.0.1 --port ${TEST_PORT}`, url: baseURL },
});
