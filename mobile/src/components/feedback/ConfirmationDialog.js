import { ScrollView, StyleSheet } from 'react-native';
import { Modal } from 'react-native-paper';
import { colors, radii, spacing } from '../../styles/tokens';
import PillButton from '../controls/PillButton';
import AppText from '../display/AppText';
import IconTile from '../display/IconTile';
import Column from '../layout/Column';

export default function ConfirmationDialog({
  title,
  message,
  icon,
  confirmLabel,
  cancelLabel = 'Not now',
  isDestructive = false,
  onAnswer,
}) {
  return (
    <Modal
      visible
      onDismiss={() => onAnswer(false)}
      overlayAccessibilityLabel="Dismiss"
      contentContainerStyle={styles.dialog}
    >
      <ScrollView contentContainerStyle={styles.text}>
        {Boolean(icon) && (
          <IconTile icon={icon} tone={isDestructive ? 'danger' : 'accent'} size={52} />
        )}
        <AppText variant="heading" accessibilityRole="header" accessibilityLiveRegion="assertive">
          {title}
        </AppText>
        {Boolean(message) && <AppText tone="neutral">{message}</AppText>}
      </ScrollView>
      <Column gap="smallGap" style={styles.buttons}>
        <PillButton
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={() => onAnswer(true)}
        />
        <PillButton label={cancelLabel} variant="secondary" onPress={() => onAnswer(false)} />
      </Column>
    </Modal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    maxHeight: '90%',
    marginHorizontal: 24,
    padding: spacing.screen,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.sheetBackground,
  },
  text: { gap: spacing.smallGap },
  buttons: { paddingTop: spacing.screen },
});
