import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import ErrorBoundary from './src/components/feedback/ErrorBoundary';
import ConfirmationProvider from './src/context/ConfirmationProvider';
import ServicesProvider from './src/context/ServicesProvider';
import SessionProvider from './src/context/SessionProvider';
import ThemeProvider from './src/context/ThemeProvider';
import ToastProvider from './src/context/ToastProvider';
import RootNavigator from './src/navigation/RootNavigator';
import { colors } from './src/styles/tokens';

export default function App({ services }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <StatusBar style="light" />
        <ErrorBoundary onError={services.adapters.device.hideSplashScreen}>
          <ServicesProvider services={services}>
            <SessionProvider>
              <ThemeProvider>
                <ToastProvider>
                  <ConfirmationProvider>
                    <RootNavigator />
                  </ConfirmationProvider>
                </ToastProvider>
              </ThemeProvider>
            </SessionProvider>
          </ServicesProvider>
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
