import { StyleSheet } from 'react-native';
import AppText from '../../../components/display/AppText';
import Icon from '../../../components/display/Icon';
import Card from '../../../components/layout/Card';
import Row from '../../../components/layout/Row';
import { spacing } from '../../../styles/tokens';
import { joinDetails } from '../../../utils/text';

/** A column of the file with its sample values. `fieldLabel` is empty if it is not imported. */
export default function ColumnCard({ column: { header, sampleValues }, fieldLabel, onPress }) {
  const tone = fieldLabel ? 'accent' : 'neutral';
  const fieldText = fieldLabel || 'Not imported';
  const samples = joinDetails(sampleValues) || 'Empty';
  return (
    <Card
      accessibilityLabel={header}
      aria-valuetext={fieldText}
      accessibilityHint={samples}
      onPress={onPress}
      style={styles.card}
    >
      <Row gap="tinyGap">
        <AppText variant="subtitle" numberOfLines={2} style={styles.header}>
          {header}
        </AppText>
        <AppText variant="label" tone={tone} style={styles.field}>
          {fieldText}
        </AppText>
        <Icon name="chevron-down" tone={tone} size={16} />
      </Row>
      <AppText variant="caption" tone="neutral" numberOfLines={1}>
        {samples}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: spacing.gap },
  header: { flex: 1, marginRight: spacing.smallGap },
  field: { maxWidth: '55%', textAlign: 'right' },
});
