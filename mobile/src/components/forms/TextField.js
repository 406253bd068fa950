import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, fontFamilies, MAX_FONT_SCALE, radii, spacing } from '../../styles/tokens';
import AppText from '../display/AppText';
import FieldMessage from './FieldMessage';

/** A labelled input with its error or hint. `trailing` is an element inside its right edge. */
export default function TextField({ label, error, hint, trailing, onBlur, style, ...inputProps }) {
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View style={styles.field}>
      <AppText variant="captionStrong" tone="neutral" aria-hidden>
        {label}
      </AppText>
      <View
        style={[styles.box, isFocused && styles.focusedBox, Boolean(error) && styles.invalidBox]}
      >
        <TextInput
          accessibilityLabel={label}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.foregroundSubtle}
          selectionColor={colors.accent}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[styles.input, inputProps.multiline && styles.multilineInput, style]}
        />
        {trailing}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.cardBackground,
  },
  focusedBox: { borderColor: colors.accent },
  invalidBox: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: spacing.card,
    fontFamily: fontFamilies.medium,
    fontSize: 16,
    color: colors.foreground,
  },
  multilineInput: { minHeight: 92, paddingTop: 14, paddingBottom: 14, textAlignVertical: 'top' },
});
