import { expect, test } from '@jest/globals';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import type { AuthStackParams } from '../../src/navigation/routeParams';
import { STACK_SCREENS, TAB_SCREENS } from '../../src/navigation/screenTable';
import { assertedRouteNames } from './support/screenCoverage';

const AUTH_SCREENS: Record<keyof AuthStackParams, true> = {
  SignIn: true,
  Invitation: true,
  ForgotPassword: true,
  ResetPassword: true,
};

// Jest loads React Native again for each test file, which takes seconds, so the suites share this one.
const suiteDirectory = join(__dirname, 'suites');
for (const fileName of readdirSync(suiteDirectory)) {
  require(join(suiteDirectory, fileName));
}

test('the suites above assert text on every screen', () => {
  const routeNames = Object.keys({
    ...AUTH_SCREENS,
    ...TAB_SCREENS,
    ...STACK_SCREENS,
  });
  expect(routeNames.filter(name => !assertedRouteNames.has(name))).toEqual([]);
});
