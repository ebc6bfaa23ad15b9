export { expect } from '@playwright/test';

export * from './accessibility';
export * from './fixtures';
export * from './locators';
export * from './premium';
export * from './records';
export * from './rules';
export * from './setups';
export * from './steps';
export * from './swipe';
export * from './taps';
export * from './waking';
