import { StyleSheet } from 'react-native';
import AppText from '../display/AppText';
import ListRow from '../display/ListRow';
import Row from '../layout/Row';
import IconButton from './IconButton';

/** A small integer with minus and plus buttons. */
export default function StepperRow({ title, subtitle, value, onChange, min = 0, max, step = 1 }) {
  const stepper = (
    <Row gap="tinyGap">
      <IconButton
        icon="remove"
        label={`Decrease ${title}`}
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <AppText
        variant="subtitle"
        isCentered
        accessibilityLabel={`${title}: ${value}`}
        style={styles.value}
      >
        {value}
      </AppText>
      <IconButton
        icon="add"
        label={`Increase ${title}`}
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </Row>
  );
  return <ListRow title={title} subtitle={subtitle} trailing={stepper} />;
}

const styles = StyleSheet.create({
  value: { minWidth: 36 },
});
