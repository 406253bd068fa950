import { StyleSheet } from 'react-native';
import PillButton from '../../components/controls/PillButton';
import AppText from '../../components/display/AppText';
import Column from '../../components/layout/Column';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import { useServices } from '../../context/ServicesProvider';
import { useStore } from '../../hooks/useStore';
import { spacing } from '../../styles/tokens';
import WelcomeArtwork from './WelcomeArtwork';

export default function WelcomeScreen({ navigation }) {
  const inviteCode = useStore(useServices().inviteLinks.openedCodeStore);
  return (
    <Screen>
      <ScrollContent alwaysBounceVertical={false}>
        <Column gap="smallGap" style={styles.brand}>
          <WelcomeArtwork />
          <AppText
            variant="display"
            accessibilityRole="header"
            maxFontSizeMultiplier={1}
            style={styles.name}
          >
            Ridebell
          </AppText>
          <AppText tone={inviteCode ? 'accent' : 'neutral'} isCentered style={styles.tagline}>
            {inviteCode
              ? "Create an account or sign in to use your provider's invite code."
              : 'Plan every trip and follow every ride, from pickup to drop-off.'}
          </AppText>
        </Column>
      </ScrollContent>
      <Column hasScreenPadding style={styles.buttons}>
        <PillButton label="Create account" onPress={() => navigation.navigate('SignUp')} />
        <PillButton
          label="Sign in"
          variant="secondary"
          onPress={() => navigation.navigate('SignIn')}
        />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  name: { fontSize: 46, lineHeight: 54, letterSpacing: -1.8 },
  tagline: { maxWidth: 300, fontSize: 16, lineHeight: 24 },
  buttons: { paddingBottom: spacing.card },
});
