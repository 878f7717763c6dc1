import { Column } from '../layout/Stack';
import { Logo } from '../Logo';

/** Continues the native launch screen while the session and the database open. */
export function SplashView() {
  return (
    <Column isFlexible align="center" justify="center">
      <Logo size={96} />
    </Column>
  );
}
