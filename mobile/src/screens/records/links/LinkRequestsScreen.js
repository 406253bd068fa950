import { formatCount } from '@ridebell/domain';
import { useState } from 'react';
import PillButton from '../../../components/controls/PillButton';
import Banner from '../../../components/feedback/Banner';
import EmptyState from '../../../components/feedback/EmptyState';
import Screen from '../../../components/layout/Screen';
import QueryList from '../../../components/lists/QueryList';
import RecordPickerSheet from '../../../components/records/RecordPickerSheet';
import { usePendingLinkRequests } from '../../../hooks/useRiderLinks';
import ApprovalSheet from './ApprovalSheet';
import LinkRequestCard from './LinkRequestCard';
import { useLinkActions } from './useLinkActions';
import { useRiderChoices } from './useRiderChoices';

export default function LinkRequestsScreen() {
  const query = usePendingLinkRequests();
  const choices = useRiderChoices(query.data?.items ?? []);
  const { declineRequest } = useLinkActions();
  const [searchedRequest, setSearchedRequest] = useState(null);
  const [reviewedApprovals, setReviewedApprovals] = useState(null);

  const matchBanner = (
    <Banner
      tone="info"
      title={`${choices.exactMatchCount} exact name matches`}
      action={{ label: 'Select all', onPress: choices.chooseExactMatches }}
    />
  );
  const reviewButton = (
    <PillButton
      label={`Review ${formatCount(choices.approvals.length, 'request')}`}
      onPress={() => setReviewedApprovals(choices.approvals)}
    />
  );

  function renderRequest(request) {
    const riders = choices.listChosenRiders(request);
    return (
      <LinkRequestCard
        request={request}
        chosenRiders={riders}
        onRiderChange={(rider, isChosen) => choices.setRiderChosen(request, rider, isChosen)}
        onFindRider={() => setSearchedRequest(request)}
        onDecline={() => declineRequest(request)}
        onApprove={() => setReviewedApprovals([{ request, riders }])}
      />
    );
  }

  return (
    <Screen title="Link requests" footer={choices.approvals.length > 1 && reviewButton}>
      <QueryList
        query={query}
        header={choices.exactMatchCount > 1 && matchBanner}
        renderRow={renderRequest}
        emptyState={
          <EmptyState
            icon="checkmark-done"
            tone="success"
            title="No requests are waiting"
            message="Guardians and riders ask for a link with the invite code in Settings."
          />
        }
      />
      {searchedRequest && (
        <RecordPickerSheet
          recordType="rider"
          title="Find the rider"
          subtitle={`${searchedRequest.user.displayName} wrote “${searchedRequest.riderName}”`}
          onChange={(rider) => choices.setRiderChosen(searchedRequest, rider, true)}
          onClose={() => setSearchedRequest(null)}
        />
      )}
      {reviewedApprovals && (
        <ApprovalSheet
          approvals={reviewedApprovals}
          onFailure={setReviewedApprovals}
          onClose={() => setReviewedApprovals(null)}
        />
      )}
    </Screen>
  );
}
