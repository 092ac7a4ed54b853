export { expect } from '@playwright/test';

export * from './accessibility';
export * from './controls';
export * from './device';
export { API_URL, FAKE_SERVICES_URL, PREVIEW_URL } from './environment';
export { test } from './fixtures';
export * from './network';
export * from './phones';
export * from './rendering';
export * from './screenshots';
export * from './server';
