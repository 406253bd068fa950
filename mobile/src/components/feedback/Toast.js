import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../../styles/tokens';
import Banner from './Banner';

// Clears the tab bar and a screen's footer button.
const BOTTOM_OFFSET = 88;

export default function Toast({ message, tone = 'success', action, onDismiss }) {
  const insets = useSafeAreaInsets();

  function handleActionPress() {
    onDismiss();
    action.onPress();
  }

  return (
    <View
      style={[
        styles.toast,
        !action && styles.untouchable,
        { bottom: insets.bottom + BOTTOM_OFFSET },
      ]}
    >
      <Banner
        tone={tone}
        title={message}
        action={action && { label: action.label, onPress: handleActionPress }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen,
    borderRadius: radii.input,
    backgroundColor: colors.sheetBackground,
    boxShadow: `0 6px 24px ${colors.backdrop}`,
  },
  untouchable: { pointerEvents: 'none' },
});
