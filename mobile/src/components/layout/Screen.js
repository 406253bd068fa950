import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../styles/tokens';
import OfflineStrip from '../feedback/OfflineStrip';
import ScreenHeader from './ScreenHeader';

/**
 * The frame of every screen: safe areas, the header (if there is a `title`), a `strip` under it, the
 * content, and a `footer` that stays above the keyboard. A screen outside the tabs has a back button.
 */
export default function Screen({
  title,
  overline,
  actions,
  hasBackButton,
  strip = <OfflineStrip />,
  footer,
  children,
}) {
  const insets = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isTab ? 0 : insets.bottom;
  return (
    // Android is edge-to-edge and does not resize the window either. The keyboard covers the bottom inset.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      {title !== undefined && (
        <ScreenHeader
          title={title}
          overline={overline}
          actions={actions}
          hasBackButton={hasBackButton ?? !isTab}
        />
      )}
      {strip}
      <View style={[styles.content, !footer && { paddingBottom: bottomInset }]}>{children}</View>
      {Boolean(footer) && (
        <View style={[styles.footer, { paddingBottom: bottomInset + spacing.gap }]}>{footer}</View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
  footer: {
    gap: spacing.gap,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.gap,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.sheetBackground,
  },
});
