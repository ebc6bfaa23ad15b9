import { registerRootComponent } from 'expo';

/* eslint-disable @typescript-eslint/no-require-imports -- Each side's modules crash when loaded on the other. */
const { start }: typeof import('./browser/start') =
  process.env.EXPO_OS === 'web' ? require('./browser/start') : require('./native/start');

registerRootComponent(start());
