import { SplashView } from '../components/ui';
import { MemberProvider } from '../context/MemberProvider';
import { useSession } from '../context/SessionContext';
import { AuthNavigator } from './AuthNavigator';
import { MemberNavigator } from './MemberNavigator';
import { usePendingLink } from './usePendingLink';

export function AppNavigator() {
  const session = useSession();
  const pendingLink = usePendingLink();
  switch (session.status) {
    case 'loading':
      return <SplashView />;
    case 'signedOut':
      return <AuthNavigator {...pendingLink} />;
    case 'signedIn':
      return (
        <MemberProvider
          key={session.memberServices.memberId}
          services={session.memberServices}
        >
          <MemberNavigator {...pendingLink} />
        </MemberProvider>
      );
  }
}
