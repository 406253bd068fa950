import { calculateDistanceMeters, isTrackableTrip, SECOND_MS } from '@ridebell/domain';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import IconLine from '../../../components/display/IconLine';
import TimeZoneNotice from '../../../components/display/TimeZoneNotice';
import OfflineStrip from '../../../components/feedback/OfflineStrip';
import MapSheetLayout from '../../../components/sheets/MapSheetLayout';
import MapSheetScrollContent from '../../../components/sheets/MapSheetScrollContent';
import { useTripTracking } from '../../../hooks/useTripTracking';
import TripProgress from '../TripProgress';
import { describeTripProblem } from '../tripText';
import DriverCard from './DriverCard';
import TripHeadline from './TripHeadline';
import TripMarkers from './TripMarkers';

const SHEET_HEIGHT = 295;
const SHEET_HEIGHT_WITH_CHIPS = 350;
const MAX_SHEET_FRACTION = 0.6;
const REFIT_DISTANCE_RATIO = 1.3;
const MIN_REFIT_DISTANCE_METERS = 300;

/** Returns an integer that changes whenever the distance to the stop has changed by about 30%. */
function calculateDistanceLevel(position, stop) {
  const meters = Math.max(calculateDistanceMeters(position, stop.place), MIN_REFIT_DISTANCE_METERS);
  return Math.round(Math.log(meters) / Math.log(REFIT_DISTANCE_RATIO));
}

/** A rider's next stop and, while the trip is in progress, its vehicle. `riderChips` and `queryStatus` are elements. */
export default function TripMap({ rider, trip, riderChips, queryStatus }) {
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const [recenterCount, setRecenterCount] = useState(0);
  const [hasMapFailed, setHasMapFailed] = useState(false);
  const tracking = useTripTracking(trip, SECOND_MS);
  const { now, stop, position, estimate } = tracking;
  const problem = describeTripProblem(trip, now);
  const distanceLevel = position && calculateDistanceLevel(position, stop ?? trip.stops.at(-1));
  const sheetHeight =
    (riderChips ? SHEET_HEIGHT_WITH_CHIPS : SHEET_HEIGHT) * Math.max(1, fontScale);
  const safeHeight = height - insets.top - insets.bottom;

  return (
    <MapSheetLayout
      sheetFraction={Math.min(MAX_SHEET_FRACTION, sheetHeight / safeHeight)}
      topInset={insets.top}
      mapProps={{
        accessibilityLabel: 'Trip map',
        fitPoints: [position, stop?.place].filter(Boolean),
        fitKey: [trip.id, stop?.id, distanceLevel, recenterCount].join(),
        onLoadFailure: () => setHasMapFailed(true),
        onLoadRecovery: () => setHasMapFailed(false),
      }}
      mapContent={<TripMarkers trip={trip} tracking={tracking} />}
    >
      <OfflineStrip />
      <MapSheetScrollContent>
        {riderChips}
        {queryStatus}
        <TripHeadline rider={rider} trip={trip} tracking={tracking} />
        {isTrackableTrip(trip) && <TripProgress trip={trip} />}
        {Boolean(problem) && <IconLine icon="warning" tone="accent" text={problem} />}
        {trip.status === 'scheduled' && !problem && (
          <IconLine
            icon="time-outline"
            text={`${trip.vehicleLabel} appears here when the trip starts`}
          />
        )}
        <DriverCard
          trip={trip}
          estimate={estimate}
          organization={rider.organization}
          onRecenter={position && !hasMapFailed ? () => setRecenterCount(recenterCount + 1) : null}
        />
        <TimeZoneNotice timeZone={rider.organization.timeZone} />
      </MapSheetScrollContent>
    </MapSheetLayout>
  );
}
