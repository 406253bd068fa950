import { useIsFocused } from '@react-navigation/native';
import { TimePickerModal } from 'react-native-paper-dates';

function padTwoDigits(number) {
  return String(number).padStart(2, '0');
}

/** A clock, open for as long as it is rendered. Times are 'HH:mm'. */
export default function TimePicker({ label, value, timeFormat, onChange, onClose }) {
  const isFocused = useIsFocused();
  const [initialHours, initialMinutes] = value.split(':').map(Number);

  function chooseTime({ hours, minutes }) {
    onClose();
    // The picker can report midnight as hour 24.
    onChange(`${padTwoDigits(hours % 24)}:${padTwoDigits(minutes)}`);
  }

  return (
    <TimePickerModal
      visible={isFocused}
      locale="en"
      label={label}
      confirmLabel="Set time"
      defaultInputType="keyboard"
      use24HourClock={timeFormat === '24h'}
      hours={initialHours}
      minutes={initialMinutes}
      onConfirm={chooseTime}
      onDismiss={onClose}
    />
  );
}
