import type { LonLat } from '@swathline/domain';

export const TEST_OPERATION_ID = '00000000-0000-4000-8000-000000000001';
export const TEST_TIME_ZONE = 'America/Chicago';
export const TEST_DATE = '2026-07-14';
/** 7:00 AM on TEST_DATE in TEST_TIME_ZONE. */
export const TEST_TIME_MS = Date.parse('2026-07-14T12:00:00Z');
export const TEST_CENTER: LonLat = [-98.5, 40.8];
