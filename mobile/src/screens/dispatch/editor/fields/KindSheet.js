import OptionSheet from '../../../../components/sheets/OptionSheet';
import { useConfirmation } from '../../../../context/ConfirmationProvider';

export const KIND_OPTIONS = [
  {
    value: 'individual',
    label: 'Individual',
    description: 'Each rider has a pickup and a drop-off, and is checked in by name.',
    icon: 'walk',
  },
  {
    value: 'group',
    label: 'Group',
    description: 'A charter or outing where everyone travels together.',
    icon: 'people',
  },
];

const KIND_CONFIRMATION = {
  title: 'Start the stops again?',
  message: "A group's stops differ from individual ones, so the stops and riders will be removed.",
  confirmLabel: 'Change kind',
  cancelLabel: 'Keep them',
  isDestructive: true,
};

export default function KindSheet({ editor: { plan, changePlan }, onClose }) {
  const requestConfirmation = useConfirmation();

  async function changeKind(kind) {
    if (kind === plan.kind) return;
    const isEmpty = plan.stops.length === 0 && plan.riders.length === 0;
    if (isEmpty || (await requestConfirmation(KIND_CONFIRMATION))) {
      changePlan({ kind, stops: [], riders: [], passengerCount: null });
    }
  }

  return (
    <OptionSheet
      title="Kind"
      options={KIND_OPTIONS}
      value={plan.kind}
      onChange={changeKind}
      onClose={onClose}
    />
  );
}
