import { formatCount, formatRelativeDate, isEndedManifest } from '@ridebell/domain';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import TextButton from '../../../../components/controls/TextButton';
import AppText from '../../../../components/display/AppText';
import Row from '../../../../components/layout/Row';
import QueryList from '../../../../components/lists/QueryList';
import { spacing, touchTargets } from '../../../../styles/tokens';
import { filterManifests } from '../../../../utils/manifestText';
import { joinDetails } from '../../../../utils/text';
import DayEmptyState from '../DayEmptyState';
import DayManifestCard from './DayManifestCard';

export default function DayList({ query, date, today, search, selection }) {
  const manifests = useMemo(() => filterManifests(query.data ?? [], search), [query.data, search]);
  const canSelect = !selection.isSelecting && !manifests.every(isEndedManifest);

  const header = manifests.length > 0 && (
    <Row isSpread style={styles.header}>
      <AppText variant="overline" tone="neutral" accessibilityRole="header" style={styles.title}>
        {joinDetails([formatRelativeDate(date, today), formatCount(manifests.length, 'trip')])}
      </AppText>
      {canSelect && <TextButton label="Select" onPress={() => selection.selectManifests([])} />}
    </Row>
  );

  return (
    <QueryList
      query={query}
      items={manifests}
      gap="smallGap"
      header={header}
      emptyState={<DayEmptyState date={date} today={today} search={search} />}
      renderRow={(manifest) => (
        <DayManifestCard manifest={manifest} date={date} selection={selection} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  // The button's touch target takes the place of the list's padding.
  header: { minHeight: touchTargets.standard, marginVertical: -spacing.gap },
  title: { flexShrink: 1 },
});
