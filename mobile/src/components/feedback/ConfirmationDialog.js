import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Modal } from 'react-native-paper';
import { colors, radii, spacing } from '../../styles/tokens';
import PillButton from '../controls/PillButton';
import AppText from '../display/AppText';
import IconTile from '../display/IconTile';
import Column from '../layout/Column';

const MAX_HEIGHT_FRACTION = 0.8;

export default function ConfirmationDialog({
  title,
  message,
  icon,
  confirmLabel,
  cancelLabel = 'Not now',
  isDestructive = false,
  onAnswer,
}) {
  // On iOS, Paper nests the dialog in a view of its own height, to which a percentage would refer.
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  return (
    <Modal
      visible
      onDismiss={() => onAnswer(false)}
      overlayAccessibilityLabel="Dismiss"
      contentContainerStyle={[styles.dialog, { maxHeight }]}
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
