export { expect } from '@playwright/test';
export { test } from './fixtures';
export { pressButton } from './pressButton';
export type { TestDevice } from './TestDevice';
export type { CrewMember, TestOperation } from './TestOperation';
