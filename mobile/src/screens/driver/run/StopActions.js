import {
  createUndoEvents,
  listDriverStopEvents,
  listStopUndoTargets,
  STOP_EVENT_KINDS,
} from '@ridebell/domain';
import { useState } from 'react';
import PillButton from '../../../components/controls/PillButton';
import Row from '../../../components/layout/Row';
import SecondaryAction from '../SecondaryAction';
import RiderChecklist from './RiderChecklist';

const ACTION_LABELS = {
  arrive: 'Arrived',
  check_in: 'Check-in',
  check_out: 'Check-out',
  no_show: 'No-show',
  cancel_stop: 'Cancel',
};

/** While riders still wait at a pickup, those who have boarded there are not offered a check-out. */
function listOfferedEvents(manifest, { stops, isOpen }) {
  const offeredStops = isOpen ? stops.filter((stop) => stop.state !== 'onboard') : stops;
  return listDriverStopEvents(manifest, offeredStops);
}

/**
 * The actions that the rules allow at a stop, and `children`. At a shared stop, all but Arrived apply
 * to the selected riders, and their checklist moves above `children` on arrival.
 */
export default function StopActions({ manifest, stopGroup, isLocked, onRecord, children }) {
  const [selectedStopIds, setSelectedStopIds] = useState([]);
  const isShared = stopGroup.stops.length > 1;
  const offeredEvents = listOfferedEvents(manifest, stopGroup);
  const undoTargets = listStopUndoTargets(manifest, stopGroup.stops);
  const [primaryKind, ...secondaryKinds] = STOP_EVENT_KINDS.filter((kind) =>
    offeredEvents.some((event) => event.kind === kind),
  );

  function getButtonProps(kind) {
    const usesSelection = isShared && kind !== 'arrive';
    const events = offeredEvents.filter(
      (event) => event.kind === kind && (!usesSelection || selectedStopIds.includes(event.stopId)),
    );
    const showsCount = usesSelection && kind === primaryKind && events.length > 0;
    return {
      label: showsCount ? `${ACTION_LABELS[kind]} (${events.length})` : ACTION_LABELS[kind],
      disabled: isLocked || events.length === 0,
      async onPress() {
        if ((await onRecord(events)) && usesSelection) setSelectedStopIds([]);
      },
    };
  }

  return (
    <>
      {Boolean(primaryKind) && <PillButton size="large" {...getButtonProps(primaryKind)} />}
      {secondaryKinds.length + undoTargets.length > 0 && (
        <Row gap="smallGap">
          {secondaryKinds.map((kind) => (
            <SecondaryAction key={kind} {...getButtonProps(kind)} />
          ))}
          {undoTargets.length > 0 && (
            <SecondaryAction
              label="Undo"
              disabled={isLocked}
              onPress={() => onRecord(createUndoEvents(undoTargets))}
            />
          )}
        </Row>
      )}
      {primaryKind === 'arrive' && children}
      {isShared && (
        <RiderChecklist
          stops={stopGroup.stops}
          selectableStopIds={[...new Set(offeredEvents.map((event) => event.stopId))]}
          selectedStopIds={selectedStopIds}
          onChange={setSelectedStopIds}
        />
      )}
      {primaryKind !== 'arrive' && children}
    </>
  );
}
