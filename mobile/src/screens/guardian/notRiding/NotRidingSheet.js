import ActionSheet from '../../../components/sheets/ActionSheet';
import { isOwnRider } from '../../../utils/riderText';
import { formatDayAndTime } from '../tripText';

/** Offers to cancel `trip` alone, or every trip of a date range. */
export default function NotRidingSheet({ rider, trip, now, onChooseTrip, onChooseDates, onClose }) {
  const actions = [
    {
      label: 'Only this trip',
      description: `The pickup ${formatDayAndTime(trip.pickupAt, now, rider.organization)}`,
      icon: 'bus',
      onPress: onChooseTrip,
    },
    {
      label: 'One or more days',
      description: 'Every pickup on the dates that you choose',
      icon: 'calendar',
      onPress: onChooseDates,
    },
  ];
  return (
    <ActionSheet
      title="Not riding"
      subtitle={isOwnRider(rider) ? rider.organization.name : rider.name}
      actions={actions}
      onClose={onClose}
    />
  );
}
