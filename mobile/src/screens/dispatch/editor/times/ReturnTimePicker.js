import { getLocalTime, shiftStopsToLocalTime } from '@ridebell/domain';
import TimePicker from '../../../../components/forms/TimePicker';

export default function ReturnTimePicker({ editor, onClose }) {
  const { source, plan, validation, changePlan } = editor;
  const { timeZone, timeFormat } = editor.organization;

  function setLeaveTime(localTime) {
    const earliestAt = source.outboundManifest.lastStopAt;
    changePlan({ stops: shiftStopsToLocalTime(plan.stops, localTime, { earliestAt, timeZone }) });
  }

  return (
    <TimePicker
      label="The return trip leaves at"
      value={getLocalTime(validation.stops[0].scheduledAt, timeZone)}
      timeFormat={timeFormat}
      onChange={setLeaveTime}
      onClose={onClose}
    />
  );
}
