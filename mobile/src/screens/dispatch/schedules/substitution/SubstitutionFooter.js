import { useNavigation } from '@react-navigation/native';
import { formatCount, formatDate, formatList, listDistinct } from '@ridebell/domain';
import { useState } from 'react';
import PillButton from '../../../../components/controls/PillButton';
import Banner from '../../../../components/feedback/Banner';
import ErrorBanner from '../../../../components/feedback/ErrorBanner';
import { useToast } from '../../../../context/ToastProvider';
import { useSubstitution } from '../../../../hooks/useBulkChanges';
import { RECORD_TYPES } from '../../../../utils/recordTypes';

const MAX_NAMED_DATES = 2;

export default function SubstitutionFooter({ substitution, trips }) {
  const { substitute, ...input } = substitution;
  const navigation = useNavigation();
  const showToast = useToast();
  const mutation = useSubstitution();
  const [submittedSubstitution, setSubmittedSubstitution] = useState(null);
  const substituteName = substitute && RECORD_TYPES[input.resourceType].getTitle(substitute);
  const conflictingTrips = trips.filter((trip) => trip.conflict);

  function finishSubstitution({ items }) {
    showToast(`${substituteName} is now on ${formatCount(items.length, 'trip')}`);
    navigation.goBack();
  }

  function saveSubstitution() {
    setSubmittedSubstitution(substitution);
    mutation.mutate({ ...input, substituteId: substitute.id }, { onSuccess: finishSubstitution });
  }

  if (conflictingTrips.length > 0) {
    const dates = listDistinct(conflictingTrips.map((trip) => trip.manifest.date));
    return (
      <Banner
        title={`${substituteName} can't take ${formatCount(conflictingTrips.length, 'trip')}`}
        message={`${formatList(dates.map(formatDate), MAX_NAMED_DATES)}. Choose another substitute, or open a marked trip and reassign it first.`}
      />
    );
  }
  return (
    <>
      {substitution === submittedSubstitution && (
        <ErrorBanner error={mutation.error} onRetry={saveSubstitution} />
      )}
      <PillButton
        label={
          trips.length > 0 ? `Reassign ${formatCount(trips.length, 'trip')}` : 'Reassign trips'
        }
        disabled={!substitute || trips.length === 0}
        isBusy={mutation.isPending}
        onPress={saveSubstitution}
      />
    </>
  );
}
