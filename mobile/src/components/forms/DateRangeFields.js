import { addDays } from '@ridebell/domain';
import Column from '../layout/Column';
import Row from '../layout/Row';
import DateField from './DateField';
import FieldMessage from './FieldMessage';

/**
 * Two date fields for a `range`, `{ startDate, endDate }`, of at most `maxDateCount` dates. With
 * `isStacked`, each has its own row and shows the year.
 */
export default function DateRangeFields({
  range,
  minDate,
  maxDateCount,
  isStacked = false,
  error,
  onChange,
}) {
  const { startDate, endDate } = range;
  const Layout = isStacked ? Column : Row;
  const getMaxEndDate = (date) => addDays(date, maxDateCount - 1);

  function changeStartDate(date) {
    const keepsEndDate = startDate !== endDate && date <= endDate && endDate <= getMaxEndDate(date);
    onChange({ startDate: date, endDate: keepsEndDate ? endDate : date });
  }

  return (
    <Column gap="tinyGap">
      <Layout gap="smallGap">
        <DateField
          isCompact={!isStacked}
          label="First day"
          value={startDate}
          minDate={minDate}
          isInvalid={Boolean(error)}
          onChange={changeStartDate}
        />
        <DateField
          isCompact={!isStacked}
          label="Last day"
          value={endDate}
          minDate={startDate}
          maxDate={getMaxEndDate(startDate)}
          isInvalid={Boolean(error)}
          onChange={(date) => onChange({ startDate, endDate: date })}
        />
      </Layout>
      <FieldMessage error={error} />
    </Column>
  );
}
