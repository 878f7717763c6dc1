import { createContext, use } from 'react';

export const CurrentRouteNameContext = createContext<string | undefined>(
  undefined,
);

/** The focused screen's name, for components outside any screen. */
export function useCurrentRouteName(): string | undefined {
  return use(CurrentRouteNameContext);
}
