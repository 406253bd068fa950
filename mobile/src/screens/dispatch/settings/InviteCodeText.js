import { StyleSheet } from 'react-native';
import AppText from '../../../components/display/AppText';

/** The invite code in large type. A screen reader spells it. */
export default function InviteCodeText({ inviteCode }) {
  return (
    <AppText
      variant="display"
      tone="accent"
      isCentered
      maxFontSizeMultiplier={1}
      accessibilityLabel={[...inviteCode].join(' ')}
      style={styles.code}
    >
      {inviteCode}
    </AppText>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: 30, letterSpacing: 4 },
});
