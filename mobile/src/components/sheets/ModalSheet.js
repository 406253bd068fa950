import { NavigationContext, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import {
  Animated,
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useConfirmation } from '../../context/ConfirmationProvider';
import { useBackButton } from '../../hooks/useBackButton';
import { DISCARD_CONFIRMATION } from '../../hooks/useDiscardGuard';
import { colors, radii, spacing } from '../../styles/tokens';
import SheetHeader from './SheetHeader';
import { useSheetVisibility } from './SheetHost';

const ENTRANCE_DURATION_MS = 180;
const ENTRANCE_DISTANCE = 120;

/**
 * A sheet over the screen, open for as long as it is rendered. It is as tall as its content, or
 * nearly full height with `isTall`, which a virtualized list needs. `footer` stays above the keyboard.
 * While another screen is focused, such as one that a push opened, it is hidden and keeps its state.
 *
 * The content renders in a portal, one render after the component that renders the sheet. So a text
 * input's state must live inside the content, as that of `FormTextField` and `SearchField` does.
 */
export default function ModalSheet({
  title,
  subtitle,
  isTall = false,
  hasUnsavedChanges = false,
  footer,
  onClose,
  children,
}) {
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const requestConfirmation = useConfirmation();
  const [progress] = useState(() => new Animated.Value(0));
  const [translateY] = useState(() =>
    progress.interpolate({ inputRange: [0, 1], outputRange: [ENTRANCE_DISTANCE, 0] }),
  );

  async function closeSheet() {
    if (!hasUnsavedChanges || (await requestConfirmation(DISCARD_CONFIRMATION))) onClose();
  }

  useBackButton(closeSheet);
  useSheetVisibility(isFocused);
  useEffect(() => {
    Animated.timing(progress, {
      toValue: 1,
      duration: ENTRANCE_DURATION_MS,
      useNativeDriver: true,
    }).start();
    // KeyboardAvoidingView does not notice a keyboard that opened before it mounted.
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, [progress]);

  return (
    <Portal>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        role="dialog"
        aria-modal={isFocused}
        onAccessibilityEscape={closeSheet}
        style={[
          styles.overlay,
          !isFocused && styles.hidden,
          { paddingTop: insets.top + spacing.gap },
        ]}
      >
        <Animated.View style={[styles.backdrop, { opacity: progress }]}>
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={closeSheet}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
        <Animated.View
          style={[
            styles.sheet,
            isTall && styles.tallSheet,
            { paddingBottom: insets.bottom, transform: [{ translateY }] },
          ]}
        >
          <SheetHeader title={title} subtitle={subtitle} onClose={closeSheet} />
          {/* The portal is outside the screen, whose focus a nested sheet also follows. */}
          <NavigationContext value={navigation}>
            {children}
            {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
          </NavigationContext>
        </Animated.View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  hidden: { display: 'none' },
  backdrop: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: colors.backdrop,
  },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.sheetBackground,
  },
  tallSheet: { flex: 1, maxHeight: 720 },
  footer: {
    gap: spacing.gap,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.gap,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});
