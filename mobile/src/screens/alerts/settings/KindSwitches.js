import SwitchRow from '../../../components/controls/SwitchRow';
import IconTile from '../../../components/display/IconTile';
import { getAlertStyle } from '../alertStyles';

const KIND_LABELS = {
  start_manifest: 'Trip starts',
  vehicle_approaching: 'Vehicle is near',
  arrive: 'Vehicle is at the stop',
  check_in: 'Picked up',
  check_out: 'Dropped off',
  stop_delayed: 'Running late',
  group_status: 'Group trip updates',
  no_show: 'No-shows',
  cancel_stop: 'Cancelled pickups',
  undo_event: 'Corrections',
  link_requested: 'Link requests',
};

/** A switch per alert kind, which is on unless the kind is muted. Calls `onChange(mutedKinds)`. */
export default function KindSwitches({ kinds, mutedKinds, onChange }) {
  function setKindEnabled(kind, isEnabled) {
    const otherKinds = mutedKinds.filter((mutedKind) => mutedKind !== kind);
    onChange(isEnabled ? otherKinds : [...otherKinds, kind]);
  }

  return kinds.map((kind) => (
    <SwitchRow
      key={kind}
      leading={<IconTile {...getAlertStyle(kind)} size={32} />}
      title={KIND_LABELS[kind]}
      value={!mutedKinds.includes(kind)}
      onChange={(isEnabled) => setKindEnabled(kind, isEnabled)}
    />
  ));
}
