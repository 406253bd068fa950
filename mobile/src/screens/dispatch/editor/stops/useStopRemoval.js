import { removeStops } from '@ridebell/domain';
import { useConfirmation } from '../../../../context/ConfirmationProvider';

/** Returns `requestRemoval(stopIds, title)`, which asks, closes the sheet and removes the stops. */
export function useStopRemoval({ plan, changePlan, closeSheet }) {
  const requestConfirmation = useConfirmation();

  return async function requestRemoval(stopIds, title) {
    const confirmation = {
      title,
      confirmLabel: 'Remove',
      cancelLabel: 'Keep',
      isDestructive: true,
    };
    if (!(await requestConfirmation(confirmation))) return;
    closeSheet();
    changePlan({ stops: removeStops(plan.stops, stopIds) });
  };
}
