import Ionicons from '@expo/vector-icons/Ionicons';
import { colors, tones } from '../../styles/tokens';

/** A decorative Ionicon, which screen readers skip. */
export default function Icon({
  name,
  size = 20,
  tone,
  color = tone ? tones[tone].color : colors.foreground,
}) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
