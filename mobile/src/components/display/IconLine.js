import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/tokens';
import AppText from './AppText';
import Icon from './Icon';

/** A line of small text after an icon. */
export default function IconLine({ icon, text, tone = 'neutral', iconTone = tone }) {
  return (
    <View style={styles.line}>
      <Icon name={icon} tone={iconTone} size={16} />
      <AppText variant="caption" tone={tone} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.smallGap },
  text: { flexShrink: 1, fontSize: 13 },
});
