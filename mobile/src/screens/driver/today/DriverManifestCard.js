import { formatTimeRange } from '@ridebell/domain';
import ManifestCard from '../../../components/manifests/ManifestCard';
import { useOrganization } from '../../../context/SessionProvider';
import { joinDetails } from '../../../utils/text';

/** A `ManifestCard` that gives the times and the vehicle. */
export default function DriverManifestCard({ manifest, ...cardProps }) {
  const organization = useOrganization();
  const { kind, firstStopAt, lastStopAt, vehicle } = manifest;
  return (
    <ManifestCard
      manifest={manifest}
      organization={organization}
      icon={kind === 'group' ? 'people' : 'bus'}
      subtitle={joinDetails([
        formatTimeRange(firstStopAt, lastStopAt, organization),
        vehicle.label,
      ])}
      {...cardProps}
    />
  );
}
