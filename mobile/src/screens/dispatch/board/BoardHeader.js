import { formatLongDate } from '@ridebell/domain';
import { StyleSheet } from 'react-native';
import IconButton from '../../../components/controls/IconButton';
import AppText from '../../../components/display/AppText';
import StatusChip from '../../../components/display/StatusChip';
import TimeZoneNotice from '../../../components/display/TimeZoneNotice';
import Column from '../../../components/layout/Column';
import Row from '../../../components/layout/Row';
import { useOrganization } from '../../../context/SessionProvider';
import { useIsRoomJoined } from '../../../hooks/useRealtime';
import { spacing } from '../../../styles/tokens';

/** `onRoadCount` is undefined until the manifests have loaded. */
export default function BoardHeader({ today, onRoadCount, hasMap, onFitVehicles, children }) {
  const { id: orgId, timeZone } = useOrganization();
  const isLive = useIsRoomJoined(orgId);
  const hasVehicles = onRoadCount > 0;
  return (
    <Column gap="tinyGap" hasScreenPadding style={!hasMap && styles.belowNotice}>
      <Row gap="smallGap">
        <Column gap="none" fills>
          <AppText variant="overline" tone="neutral" numberOfLines={1}>
            {formatLongDate(today)}
          </AppText>
          <AppText variant="title" accessibilityRole="header" maxFontSizeMultiplier={1.2}>
            {hasVehicles ? `${onRoadCount} on the road` : "Today's trips"}
          </AppText>
        </Column>
        {hasVehicles && !isLive && <StatusChip label="Not live" />}
        {hasVehicles && hasMap && (
          <IconButton icon="scan" label="Show all vehicles" onPress={onFitVehicles} />
        )}
      </Row>
      <TimeZoneNotice timeZone={timeZone} />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  belowNotice: { paddingTop: spacing.gap },
});
