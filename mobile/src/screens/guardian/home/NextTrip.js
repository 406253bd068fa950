import { canCancelTrip, formatTime, isTrackableTrip, SECOND_MS } from '@ridebell/domain';
import AppText from '../../../components/display/AppText';
import IconLine from '../../../components/display/IconLine';
import Column from '../../../components/layout/Column';
import Row from '../../../components/layout/Row';
import { useTripTracking } from '../../../hooks/useTripTracking';
import NotRidingButton from '../notRiding/NotRidingButton';
import TrackButton from '../TrackButton';
import TripProgress from '../TripProgress';
import { describeKeyTime, describeTripProblem } from '../tripText';
import EtaSummary from './EtaSummary';
import LatestEventLine from './LatestEventLine';

const CLOCK_INTERVAL_MS = 5 * SECOND_MS;

/** The body of a rider's card: the next trip's time, progress and actions. */
export default function NextTrip({ rider, trip }) {
  const { organization } = rider;
  const tracking = useTripTracking(trip, CLOCK_INTERVAL_MS);
  const { now, stop, estimate } = tracking;
  const { caption, instant } = describeKeyTime(trip, tracking, organization);
  const problem = describeTripProblem(trip, now);
  const isLive = isTrackableTrip(trip);
  const canCancel = canCancelTrip(trip);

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
          {!isLive && canCancel && (
            <NotRidingButton rider={rider} trip={trip} now={now} size="small" />
          )}
        </Row>
      </Column>
      {isLive && <TripProgress trip={trip} />}
      {Boolean(problem) && <IconLine icon="warning" tone="accent" text={problem} />}
      <LatestEventLine rider={rider} now={now} />
      {isLive && (
        <Row gap="smallGap">
          <TrackButton rider={rider} trip={trip} fillsRow />
          {canCancel && <NotRidingButton rider={rider} trip={trip} now={now} />}
        </Row>
      )}
    </>
  );
}
