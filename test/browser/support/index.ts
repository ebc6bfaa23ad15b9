export { expect } from '@playwright/test';

export * from './accessibility';
export * from './fixtures';
export * from './records';
export * from './swipe';
export * from './taps';
