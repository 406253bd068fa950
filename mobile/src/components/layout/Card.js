import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { colors, gradients, radii, spacing, tones } from '../../styles/tokens';
import SpringPressable from '../controls/SpringPressable';

/** A gradient card. `tone` colors its border. One with `onPress` must hold no other control. */
export default function Card({ tone, onPress, style, children, ...pressableProps }) {
  const card = (
    <LinearGradient
      colors={gradients.card}
      style={[styles.card, tone && { borderColor: tones[tone].borderColor }, style]}
    >
      {children}
    </LinearGradient>
  );
  if (!onPress) return card;
  return (
    <SpringPressable onPress={onPress} {...pressableProps}>
      {card}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.gap,
    padding: spacing.card,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    overflow: 'hidden',
  },
});
