import { useEffect } from 'react';
import { useServices } from '../context/ServicesProvider';
import { useSession } from '../context/SessionProvider';
import LaunchScreen from '../screens/auth/LaunchScreen';
import RootStack from './RootStack';
import { selectRoutes } from './selectRoutes';

const EXPIRED_SESSION_STATE = { routes: [{ name: 'Welcome' }, { name: 'SignIn' }] };

export default function RootNavigator() {
  const { device } = useServices().adapters;
  const session = useSession();
  const { status, isExpired, user, membership } = session;

  useEffect(() => {
    if (status !== 'loading') device.hideSplashScreen();
  }, [device, status]);

  const isReady = status === 'signed_out' || (status === 'signed_in' && Boolean(user));
  if (!isReady) return <LaunchScreen />;

  const routes = selectRoutes(session);
  const [firstRouteName] = Object.keys(routes);
  return (
    // The key discards every screen and sheet of the previous user, role or sign-in step.
    <RootStack
      key={[user?.id, membership?.id, firstRouteName, isExpired].join(':')}
      routes={routes}
      initialState={isExpired ? EXPIRED_SESSION_STATE : undefined}
    />
  );
}
