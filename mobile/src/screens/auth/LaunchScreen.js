import { ActivityIndicator, StyleSheet } from 'react-native';
import BellMark from '../../components/brand/BellMark';
import EmptyState from '../../components/feedback/EmptyState';
import Column from '../../components/layout/Column';
import { useServices } from '../../context/ServicesProvider';
import { useSession } from '../../context/SessionProvider';
import { colors } from '../../styles/tokens';

/** Shown until the session and its account have loaded. */
export default function LaunchScreen() {
  const { sessionStore } = useServices();
  const { status, accountError, refetchAccount } = useSession();

  if (status === 'unreadable') {
    return (
      <EmptyState
        icon="lock-closed-outline"
        title="Ridebell couldn't read your sign-in"
        message="Unlock your phone and try again."
        action={{ label: 'Retry', onPress: sessionStore.restoreSession }}
      />
    );
  }
  if (accountError) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="danger"
        title={accountError.message}
        action={{ label: 'Retry', onPress: refetchAccount }}
      />
    );
  }
  return (
    <Column fills gap="screen" style={styles.centered}>
      <BellMark size={96} />
      <ActivityIndicator accessibilityLabel="Loading" color={colors.accent} />
    </Column>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
});
