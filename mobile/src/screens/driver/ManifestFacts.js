import { formatCount, indexById, isOpenStop, listStopGroups } from '@ridebell/domain';
import IconLine from '../../components/display/IconLine';
import Row from '../../components/layout/Row';

function listExpectedRiders({ kind, riders, stops }) {
  if (kind === 'group') return riders;
  return [...indexById(stops.filter(isOpenStop).map((stop) => stop.rider)).values()];
}

/** The counts that a driver prepares for: riders, places and wheelchairs. */
export default function ManifestFacts({ manifest }) {
  const riders = listExpectedRiders(manifest);
  const riderCount = manifest.passengerCount ?? riders.length;
  const placeCount = listStopGroups(manifest).filter((stopGroup) => stopGroup.isOpen).length;
  const wheelchairCount = riders.filter((rider) => rider.usesWheelchair).length;
  return (
    <Row wraps>
      <IconLine icon="people-outline" text={formatCount(riderCount, 'rider')} />
      <IconLine icon="location-outline" text={formatCount(placeCount, 'place')} />
      {wheelchairCount > 0 && (
        <IconLine
          icon="accessibility"
          tone="info"
          text={formatCount(wheelchairCount, 'wheelchair')}
        />
      )}
    </Row>
  );
}
