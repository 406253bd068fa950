import { StyleSheet, Text } from 'react-native';
import { colors, MAX_FONT_SCALE, tones, typography } from '../../styles/tokens';

/** Text in a `variant` of the typography tokens. `tone` is a key of `tones`; 'neutral' is subtle text. */
export default function AppText({
  variant = 'body',
  tone,
  isCentered = false,
  style,
  ...textProps
}) {
  const color = tone ? tones[tone].color : colors.foreground;
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[typography[variant], { color }, isCentered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
