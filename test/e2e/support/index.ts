export { expect } from '@playwright/test';
export { test } from './fixtures';
export type { TestDevice } from './TestDevice';
export type { CrewMember, TestOperation } from './TestOperation';
