import { formatCount, formatList, groupBy, sortBy } from '@ridebell/domain';
import AppText from '../../../components/display/AppText';
import Banner from '../../../components/feedback/Banner';
import Card from '../../../components/layout/Card';
import Column from '../../../components/layout/Column';
import ItemList from '../../../components/lists/ItemList';

const MAX_LISTED_ROWS = 200;

/** Lists `{ message, rowNumbers }`, rarest first, so that a repeated error hides no other. */
function groupRowErrors(rowErrors) {
  const groups = [...groupBy(rowErrors, (error) => error.message)].map(([message, errors]) => ({
    message,
    rowNumbers: errors.map((error) => String(error.row)),
  }));
  return sortBy(groups, (group) => group.rowNumbers.length);
}

function renderErrorGroup({ message, rowNumbers }) {
  const noun = rowNumbers.length === 1 ? 'Row' : 'Rows';
  return (
    <Card>
      <Column gap="tinyGap">
        <AppText variant="subtitle">{message}</AppText>
        <AppText tone="neutral">{`${noun} ${formatList(rowNumbers, MAX_LISTED_ROWS)}`}</AppText>
      </Column>
    </Card>
  );
}

export default function RowErrorList({ report: { rowErrors, rowErrorCount } }) {
  const omittedCount = rowErrorCount - rowErrors.length;
  return (
    <ItemList
      items={groupRowErrors(rowErrors)}
      keyExtractor={(group) => group.message}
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
