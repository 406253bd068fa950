import { canAcceptLinks } from '@ridebell/domain';
import PushPermissionCard from '../../../components/alerts/PushPermissionCard';
import EmptyState from '../../../components/feedback/EmptyState';
import MapSheetList from '../../../components/sheets/MapSheetList';
import { useOrganization } from '../../../context/SessionProvider';
import { useIsAdmin } from '../../../hooks/useIsAdmin';
import BoardCard from './BoardCard';
import NoTripsState from './NoTripsState';
import SubscriptionBanner from './SubscriptionBanner';

export default function BoardList({ ref, query, today, entries, selectedId, onClearFilters }) {
  const organization = useOrganization();
  const hasSubscriptionProblem = useIsAdmin() && !canAcceptLinks(organization);
  const noMatchState = (
    <EmptyState
      icon="funnel-outline"
      tone="neutral"
      title="No trips match these filters"
      action={{ label: 'Show all trips', variant: 'secondary', onPress: onClearFilters }}
    />
  );
  return (
    <MapSheetList
      ref={ref}
      query={query}
      items={entries}
      header={hasSubscriptionProblem && <SubscriptionBanner />}
      footer={<PushPermissionCard />}
      emptyState={query.data?.length > 0 ? noMatchState : <NoTripsState today={today} />}
      renderRow={(entry) => <BoardCard entry={entry} isSelected={entry.id === selectedId} />}
    />
  );
}
