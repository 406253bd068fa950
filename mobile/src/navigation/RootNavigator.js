import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { Portal } from 'react-native-paper';
import { useServices } from '../context/ServicesProvider';
import { useSession } from '../context/SessionProvider';
import LaunchScreen from '../screens/auth/LaunchScreen';
import { navigationTheme } from '../styles/libraryThemes';
import { selectRoutes } from './selectRoutes';

const Stack = createStackNavigator();

export default function RootNavigator() {
  const { device } = useServices().adapters;
  const session = useSession();
  const { status, user, membership } = session;

  useEffect(() => {
    if (status !== 'loading') device.hideSplashScreen();
  }, [device, status]);

  const isReady = status === 'signed_out' || (status === 'signed_in' && Boolean(user));
  if (!isReady) return <LaunchScreen />;
  return (
    // The key discards every screen and sheet of the previous user or role.
    <NavigationContainer key={`${user?.id}:${membership?.id}`} theme={navigationTheme}>
      <Portal.Host>
        <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: styles.card }}>
          {Object.entries(selectRoutes(session)).map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Navigator>
      </Portal.Host>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
