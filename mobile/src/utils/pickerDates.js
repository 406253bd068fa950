// react-native-paper-dates works with Date objects in the device's zone. Only their calendar date counts.

/** Converts 'YYYY-MM-DD', or returns undefined without a date. */
export function convertToPickerDate(date) {
  if (!date) return undefined;
  const [year, month, day] = date.split('-').map(Number);
  return new Date(year, month - 1, day);
}

export function convertFromPickerDate(pickerDate) {
  const epochMs = Date.UTC(pickerDate.getFullYear(), pickerDate.getMonth(), pickerDate.getDate());
  return new Date(epochMs).toISOString().slice(0, 10);
}
