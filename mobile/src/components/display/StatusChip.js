import { StyleSheet, View } from 'react-native';
import { radii, tones } from '../../styles/tokens';
import AppText from './AppText';

export default function StatusChip({ label, tone = 'neutral' }) {
  const { backgroundColor, borderColor } = tones[tone];
  return (
    <View style={[styles.chip, { backgroundColor, borderColor }]}>
      <AppText variant="captionStrong" tone={tone} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { borderRadius: radii.chip, borderWidth: 1, paddingHorizontal: 8, paddingVertical: 3 },
});
