import { StyleSheet, View } from 'react-native';
import AppText from '../../../../components/display/AppText';
import { tones } from '../../../../styles/tokens';

export default function StopNumber({ number, tone }) {
  return (
    <View style={[styles.disc, { backgroundColor: tones[tone].backgroundColor }]}>
      <AppText variant="label" tone={tone} maxFontSizeMultiplier={1.2}>
        {number}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { width: 36, height: 36, borderRadius: 18, alignItems: 'center', justifyContent: 'center' },
});
