import { getLocalDate } from '@ridebell/domain';
import { useState } from 'react';
import PillButton from '../../../components/controls/PillButton';
import ActionSheet from '../../../components/sheets/ActionSheet';
import { isOwnRider } from '../../../utils/riderText';
import { formatDayAndTime } from '../tripText';
import AbsenceSheet from './AbsenceSheet';
import { useRideActions } from './useRideActions';

/** Offers to cancel `trip` alone, or every trip of a date range. */
export default function NotRidingButton({ rider, trip, now, ...buttonProps }) {
  const [openSheet, setOpenSheet] = useState(null);
  const { cancelTrip, busyTripId } = useRideActions(rider);
  const closeSheet = () => setOpenSheet(null);
  const actions = [
    {
      label: 'Only this trip',
      description: `The pickup ${formatDayAndTime(trip.pickupAt, now, rider.organization)}`,
      icon: 'bus',
      onPress: () => cancelTrip(trip),
    },
    {
      label: 'One or more days',
      description: 'Every pickup on the dates that you choose',
      icon: 'calendar',
      onPress: () => setOpenSheet('absence'),
    },
  ];

  return (
    <>
      <PillButton
        label="Not riding"
        accessibilityHint={rider.name}
        variant="secondary"
        isBusy={busyTripId === trip.id}
        onPress={() => setOpenSheet('choice')}
        {...buttonProps}
      />
      {openSheet === 'choice' && (
        <ActionSheet
          title="Not riding"
          subtitle={isOwnRider(rider) ? rider.organization.name : rider.name}
          actions={actions}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'absence' && (
        <AbsenceSheet
          rider={rider}
          initialDate={getLocalDate(trip.pickupAt, rider.organization.timeZone)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
