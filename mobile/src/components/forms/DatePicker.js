import { useIsFocused } from '@react-navigation/native';
import { DatePickerModal } from 'react-native-paper-dates';
import { convertFromPickerDate, convertToPickerDate } from '../../utils/pickerDates';

/** A calendar, open for as long as it is rendered. Dates are 'YYYY-MM-DD'. Tapping a day chooses it. */
export default function DatePicker({ label, value, minDate, maxDate, onChange, onClose }) {
  const isFocused = useIsFocused();

  function chooseDate({ date }) {
    onClose();
    if (date) onChange(convertFromPickerDate(date));
  }

  return (
    <DatePickerModal
      visible={isFocused}
      mode="single"
      locale="en"
      label={label}
      saveLabel="Done"
      startWeekOnMonday
      allowEditing={false}
      date={convertToPickerDate(value)}
      validRange={{
        startDate: convertToPickerDate(minDate),
        endDate: convertToPickerDate(maxDate),
      }}
      onChange={chooseDate}
      onConfirm={chooseDate}
      onDismiss={onClose}
    />
  );
}
