import { addDays, findSubstitutionConflict, isEndedManifest } from '@ridebell/domain';
import { useMemo } from 'react';
import { useOrganization } from '../../../../context/SessionProvider';
import { useResourceManifests } from '../../../../hooks/useResourceBookings';

/**
 * Returns the `trips` that a substitution changes, as `{ id, manifest, conflict }`, and the `query`
 * that loads them. `conflict` is text for the user, or null.
 */
export function useSubstitutionPreview({
  resourceType,
  originalId,
  substitute,
  startDate,
  endDate,
}) {
  const organization = useOrganization();
  const query = useResourceManifests(resourceType, originalId, { startDate, endDate });
  // A span can cross midnight, so the substitute's adjacent dates count too.
  const { data: substituteManifests } = useResourceManifests(resourceType, substitute?.id, {
    startDate: addDays(startDate, -1),
    endDate: addDays(endDate, 1),
  });

  const trips = useMemo(() => {
    const context = { resourceType, substitute, substituteManifests, organization };
    // A list that includes today also holds the running manifests of other dates.
    const isAffected = (manifest) =>
      startDate <= manifest.date && manifest.date <= endDate && !isEndedManifest(manifest);
    return (query.data ?? []).filter(isAffected).map((manifest) => ({
      id: manifest.id,
      manifest,
      conflict: substituteManifests ? findSubstitutionConflict(manifest, context) : null,
    }));
  }, [endDate, organization, query.data, resourceType, startDate, substitute, substituteManifests]);

  return { query, trips };
}
