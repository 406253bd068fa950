import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import SheetHost from '../components/sheets/SheetHost';
import { useServices } from '../context/ServicesProvider';
import { navigationTheme } from '../styles/libraryThemes';

const Stack = createStackNavigator();

/** The stack of `routes`. It opens Link Organization for an invite URL as soon as it has that route. */
export default function RootStack({ routes, initialState }) {
  const { openedCodeStore } = useServices().inviteLinks;
  const navigationRef = useNavigationContainerRef();

  function openInviteLink() {
    const inviteCode = openedCodeStore.getState();
    if (!inviteCode || !routes.LinkOrganization || !navigationRef.isReady()) return;
    openedCodeStore.setState(null);
    navigationRef.navigate('LinkOrganization', { inviteCode });
  }

  const handleOpenedCode = useEffectEvent(openInviteLink);
  useEffect(() => openedCodeStore.subscribe(() => handleOpenedCode()), [openedCodeStore]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      initialState={initialState}
      onReady={openInviteLink}
    >
      <SheetHost>
        <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: styles.card }}>
          {Object.entries(routes).map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Navigator>
      </SheetHost>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
