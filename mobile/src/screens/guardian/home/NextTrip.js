import {
  canCancelTrip,
  formatTime,
  getLocalDate,
  isTrackableTrip,
  SECOND_MS,
} from '@ridebell/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import PillButton from '../../../components/controls/PillButton';
import AppText from '../../../components/display/AppText';
import IconLine from '../../../components/display/IconLine';
import Column from '../../../components/layout/Column';
import Row from '../../../components/layout/Row';
import { useTripTracking } from '../../../hooks/useTripTracking';
import AbsenceSheet from '../notRiding/AbsenceSheet';
import NotRidingSheet from '../notRiding/NotRidingSheet';
import { useRideActions } from '../notRiding/useRideActions';
import TrackButton from '../TrackButton';
import TripProgress from '../TripProgress';
import { describeKeyTime, describeTripProblem } from '../tripText';
import EtaSummary from './EtaSummary';
import LatestEventLine from './LatestEventLine';

const CLOCK_INTERVAL_MS = 5 * SECOND_MS;

/** The body of a rider's card: the next trip's time, progress and actions. */
export default function NextTrip({ rider, trip }) {
  const { organization } = rider;
  const [openSheet, setOpenSheet] = useState(null);
  const { cancelTrip, busyTripId } = useRideActions(rider);
  const tracking = useTripTracking(trip, CLOCK_INTERVAL_MS);
  const { now, stop, estimate } = tracking;
  const { caption, instant } = describeKeyTime(trip, tracking, organization);
  const problem = describeTripProblem(trip, now);
  const isLive = isTrackableTrip(trip);
  const closeSheet = () => setOpenSheet(null);

  const notRidingButton = canCancelTrip(trip) && (
    <PillButton
      label="Not riding"
      accessibilityHint={rider.name}
      variant="secondary"
      size={isLive ? 'medium' : 'small'}
      isBusy={busyTripId === trip.id}
      onPress={() => setOpenSheet('choice')}
      style={isLive && styles.liveButton}
    />
  );

  return (
    <>
      <Column gap="none">
        {Boolean(trip.name) && <AppText variant="label">{trip.name}</AppText>}
        <AppText variant="caption" tone="neutral">
          {caption}
        </AppText>
        <Row isSpread wraps gap="tinyGap">
          <AppText variant={isLive ? 'display' : 'title'} tone={isLive ? 'accent' : undefined}>
            {formatTime(instant, organization)}
          </AppText>
          {isLive && stop?.state === 'pending' && (
            <EtaSummary stop={stop} estimate={estimate} organization={organization} />
          )}
          {!isLive && notRidingButton}
        </Row>
      </Column>
      {isLive && <TripProgress trip={trip} />}
      {Boolean(problem) && <IconLine icon="warning" tone="accent" text={problem} />}
      <LatestEventLine rider={rider} now={now} />
      {isLive && (
        <Row gap="smallGap" wraps>
          <TrackButton rider={rider} trip={trip} style={styles.liveButton} />
          {notRidingButton}
        </Row>
      )}
      {openSheet === 'choice' && (
        <NotRidingSheet
          rider={rider}
          trip={trip}
          now={now}
          onChooseTrip={() => cancelTrip(trip)}
          onChooseDates={() => setOpenSheet('absence')}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'absence' && (
        <AbsenceSheet
          rider={rider}
          initialDate={getLocalDate(trip.pickupAt, organization.timeZone)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  liveButton: { flexGrow: 1, flexShrink: 1 },
});
