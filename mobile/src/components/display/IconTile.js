import { StyleSheet, View } from 'react-native';
import { tones } from '../../styles/tokens';
import Icon from './Icon';

export default function IconTile({ icon, tone = 'accent', size = 40 }) {
  const shape = {
    width: size,
    height: size,
    borderRadius: size * 0.3,
    backgroundColor: tones[tone].backgroundColor,
  };
  return (
    <View style={[styles.tile, shape]}>
      <Icon name={icon} tone={tone} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
