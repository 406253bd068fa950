import {
  formatCount,
  formatDate,
  formatManifestName,
  formatTime,
  getLocalDate,
} from '@ridebell/domain';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../../components/display/AppText';
import Icon from '../../../../components/display/Icon';
import StatusChip from '../../../../components/display/StatusChip';
import Card from '../../../../components/layout/Card';
import Column from '../../../../components/layout/Column';
import Row from '../../../../components/layout/Row';
import { useOrganization } from '../../../../context/SessionProvider';
import { spacing, tones } from '../../../../styles/tokens';
import { formatAssignment, formatManifestLabel } from '../../../../utils/manifestText';
import { getManifestStatusStyle } from '../../../../utils/statusStyles';
import { joinDetails } from '../../../../utils/text';

/** Names the other date of a manifest that does not both start and end on `date`. */
function formatOtherDate(manifest, date, timeZone) {
  if (manifest.date !== date)
    return `${manifest.date < date ? 'From' : 'For'} ${formatDate(manifest.date)}`;
  const endDate = manifest.lastStopAt ? getLocalDate(manifest.lastStopAt, timeZone) : date;
  return endDate === date ? null : `Ends ${formatDate(endDate)}`;
}

export default function DayManifestCard({ manifest, date, selection }) {
  const organization = useOrganization();
  const statusStyle = getManifestStatusStyle(manifest);
  const isSelected = selection.isSelected(manifest);
  const formatStopTime = (instant) => (instant ? formatTime(instant, organization) : '–');
  const details = joinDetails([
    formatAssignment(manifest),
    formatOtherDate(manifest, date, organization.timeZone) ??
      formatCount(manifest.stopCount, 'stop'),
  ]);

  return (
    <Card
      accessibilityLabel={formatManifestLabel(manifest, organization)}
      accessibilityHint={details}
      tone={isSelected ? 'accent' : undefined}
      style={styles.card}
      {...selection.getPressableProps(manifest)}
    >
      <Row style={styles.content}>
        {selection.isSelecting && (
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            tone={isSelected ? 'accent' : 'neutral'}
            size={24}
          />
        )}
        <View style={organization.timeFormat === '12h' ? styles.wideTimes : styles.times}>
          <AppText variant="label" style={styles.time}>
            {formatStopTime(manifest.firstStopAt)}
          </AppText>
          <AppText variant="caption" tone="neutral" style={styles.time}>
            {formatStopTime(manifest.lastStopAt)}
          </AppText>
        </View>
        {!selection.isSelecting && (
          <View style={[styles.bar, { backgroundColor: tones[statusStyle.tone].color }]} />
        )}
        <Column fills style={styles.text}>
          <Row gap="tinyGap" isSpread wraps>
            <AppText variant="subtitle" numberOfLines={2} style={styles.name}>
              {formatManifestName(manifest, organization)}
            </AppText>
            <StatusChip {...statusStyle} />
          </Row>
          <AppText variant="caption" tone="neutral" numberOfLines={2}>
            {details}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.gap, paddingHorizontal: 14 },
  content: { gap: 10 },
  times: { minWidth: 42 },
  wideTimes: { minWidth: 68 },
  time: { fontVariant: ['tabular-nums'] },
  bar: { alignSelf: 'stretch', width: 3, borderRadius: 2 },
  text: { gap: 2 },
  name: { flexShrink: 1 },
});
