import { formatCount } from '@ridebell/domain';
import { useState } from 'react';
import IconLine from '../../../../components/display/IconLine';
import TimeZoneNotice from '../../../../components/display/TimeZoneNotice';
import ErrorBanner from '../../../../components/feedback/ErrorBanner';
import Screen from '../../../../components/layout/Screen';
import Section from '../../../../components/layout/Section';
import QueryList from '../../../../components/lists/QueryList';
import { useOrganization } from '../../../../context/SessionProvider';
import { useToday } from '../../../../hooks/useClock';
import AffectedTripRow from './AffectedTripRow';
import SubstitutionFields from './SubstitutionFields';
import SubstitutionFooter from './SubstitutionFooter';
import { useSubstitutionPreview } from './useSubstitutionPreview';

const EMPTY_QUERY = { data: [], error: null };

/** Replaces a driver or vehicle for a date range. The route takes `{ resourceType, originalId, date, endDate }`, each optional. */
export default function SubstitutionScreen({ route }) {
  const { timeZone } = useOrganization();
  const today = useToday(timeZone);
  const { date = today, endDate = date, ...initialResource } = route.params ?? {};
  const [substitution, setSubstitution] = useState({
    resourceType: initialResource.resourceType ?? 'driver',
    originalId: initialResource.originalId,
    substitute: null,
    startDate: date,
    endDate,
  });
  const { resourceType, originalId } = substitution;
  const { query, trips } = useSubstitutionPreview(substitution);

  const header = (
    <>
      <SubstitutionFields
        substitution={substitution}
        manifests={trips.map((trip) => trip.manifest)}
        minDate={date < today ? date : today}
        onChange={(changes) => setSubstitution({ ...substitution, ...changes })}
      />
      {trips.length > 0 && (
        <>
          <Section title={`${formatCount(trips.length, 'trip')} to reassign`} />
          <TimeZoneNotice timeZone={timeZone} />
        </>
      )}
    </>
  );
  const emptyText = originalId
    ? `This ${resourceType} has no trips left on these dates`
    : `Choose the ${resourceType} to see the trips that need a substitute`;
  // The fields fill a small screen, so a load failure is shown in the footer instead of the list.
  const footer = query.isLoadingError ? (
    <ErrorBanner error={query.error} onRetry={query.refetch} />
  ) : (
    <SubstitutionFooter substitution={substitution} trips={trips} />
  );

  return (
    <Screen title="Substitution" footer={footer}>
      <QueryList
        query={originalId && !query.isLoadingError ? query : EMPTY_QUERY}
        items={trips}
        canRefresh={false}
        header={header}
        emptyState={
          query.isLoadingError ? null : (
            <IconLine icon="information-circle-outline" text={emptyText} />
          )
        }
        renderRow={(trip) => <AffectedTripRow trip={trip} />}
      />
    </Screen>
  );
}
