import { formatCount, formatList, groupBy, sortBy } from '@ridebell/domain';
import AppText from '../../../components/display/AppText';
import Banner from '../../../components/feedback/Banner';
import Card from '../../../components/layout/Card';
import Column from '../../../components/layout/Column';
import ItemList from '../../../components/lists/ItemList';

// Bounds the height of one card, which the list can't virtualize.
const MAX_ROWS_PER_GROUP = 100;

/** Lists `{ message, rowNumbers }`, rarest first, so that a repeated error hides no other. */
function groupRowErrors(rowErrors) {
  const errorLists = [...groupBy(rowErrors, (error) => error.message).values()];
  const groups = [];
  for (const errors of sortBy(errorLists, (list) => list.length)) {
    for (let start = 0; start < errors.length; start += MAX_ROWS_PER_GROUP) {
      const rowNumbers = errors.slice(start, start + MAX_ROWS_PER_GROUP).map((error) => error.row);
      groups.push({ message: errors[0].message, rowNumbers });
    }
  }
  return groups;
}

function renderErrorGroup({ message, rowNumbers }) {
  const noun = rowNumbers.length === 1 ? 'Row' : 'Rows';
  return (
    <Card>
      <Column gap="tinyGap">
        <AppText variant="subtitle">{message}</AppText>
        <AppText tone="neutral">{`${noun} ${formatList(rowNumbers)}`}</AppText>
      </Column>
    </Card>
  );
}

export default function RowErrorList({ report: { rowErrors, rowErrorCount } }) {
  const omittedCount = rowErrorCount - rowErrors.length;
  return (
    <ItemList
      items={groupRowErrors(rowErrors)}
      keyExtractor={({ message, rowNumbers }) => `${rowNumbers[0]} ${message}`}
      header={
        <Banner
          title={`The file has ${formatCount(rowErrorCount, 'problem')}`}
          message="Nothing is imported until you correct the file and choose it again, or change its columns."
        />
      }
      renderRow={renderErrorGroup}
      footer={
        omittedCount > 0 ? (
          <AppText tone="neutral">{`And ${formatCount(omittedCount, 'more problem')}`}</AppText>
        ) : null
      }
    />
  );
}
