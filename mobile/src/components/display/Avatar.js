import { StyleSheet, Text, View } from 'react-native';
import { fontFamilies, tones } from '../../styles/tokens';

function getInitials(name) {
  const [firstWord, ...otherWords] = name.trim().split(/\s+/);
  return [firstWord, ...otherWords.slice(-1)]
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}

export default function Avatar({ name, tone = 'accent', size = 44 }) {
  const { color, backgroundColor } = tones[tone];
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, borderRadius: size / 2, backgroundColor },
      ]}
    >
      <Text allowFontScaling={false} style={[styles.initials, { color, fontSize: size * 0.36 }]}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center' },
  initials: { fontFamily: fontFamilies.bold },
});
