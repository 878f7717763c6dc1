import type { TestInstance } from 'test-renderer';

/** The routes on which a test has asserted text. */
export const assertedRouteNames = new Set<string>();

/** React Navigation passes `route` to the screen component that contains `element`. */
export function recordAssertedRoute(element: TestInstance): void {
  for (let fiber = element.unstable_fiber; fiber; fiber = fiber.return) {
    const { navigation, route } = fiber.memoizedProps ?? {};
    if (navigation && route) {
      assertedRouteNames.add(route.name);
      return;
    }
  }
}
