import { StyleSheet } from 'react-native';
import PillButton from '../../components/controls/PillButton';
import { spacing, touchTargets } from '../../styles/tokens';

/** A driver's button that shares a row with up to two others. */
export default function SecondaryAction({ style, ...buttonProps }) {
  return <PillButton variant="secondary" style={[styles.button, style]} {...buttonProps} />;
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexBasis: 0,
    minHeight: touchTargets.driver,
    paddingHorizontal: spacing.tinyGap,
  },
});
