import { formatTime } from '@ridebell/domain';
import { memo } from 'react';
import { useServices } from '../../../context/ServicesProvider';
import { useOrganization } from '../../../context/SessionProvider';
import { useLivePosition } from '../../../hooks/useRealtime';
import { joinDetails } from '../../../utils/text';

/** Follows one manifest's position. The label of a position that is not live gives its time. */
function VehicleMarker({
  manifestId,
  vehicleLabel,
  tone,
  isLive,
  isDetailed,
  isSelected,
  onSelect,
}) {
  const { MapMarker } = useServices().adapters.map;
  const organization = useOrganization();
  const position = useLivePosition(manifestId);
  if (!position) return null;

  const label = joinDetails([vehicleLabel, !isLive && formatTime(position.at, organization)]);
  return (
    <MapMarker
      point={position}
      icon="vehicle"
      tone={tone}
      label={isDetailed ? label : undefined}
      accessibilityLabel={`${label} on the map`}
      isAnimated={isDetailed}
      isSelected={isSelected}
      onPress={() => onSelect(manifestId)}
    />
  );
}

export default memo(VehicleMarker);
