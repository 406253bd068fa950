import DatePicker from '../../../../components/forms/DatePicker';

export default function DuplicateDatePicker({ editor: { plan, changePlan }, onClose }) {
  return (
    <DatePicker
      label="Duplicate to"
      value={plan.date}
      onChange={(date) => changePlan({ date })}
      onClose={onClose}
    />
  );
}
