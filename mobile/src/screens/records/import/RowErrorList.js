import { formatCount } from '@ridebell/domain';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/display/AppText';
import StatusChip from '../../../components/display/StatusChip';
import Banner from '../../../components/feedback/Banner';
import Row from '../../../components/layout/Row';
import ItemList from '../../../components/lists/ItemList';

export default function RowErrorList({ report: { rowErrors, rowErrorCount } }) {
  const omittedCount = rowErrorCount - rowErrors.length;
  return (
    <ItemList
      items={rowErrors}
      header={
        <Banner
          title={`The file has ${formatCount(rowErrorCount, 'problem')}`}
          message="Nothing is imported until you correct the file and choose it again, or change its columns."
        />
      }
      renderRow={({ row, message }) => (
        <Row style={styles.row}>
          <StatusChip label={`Row ${row}`} tone="danger" />
          <AppText style={styles.message}>{message}</AppText>
        </Row>
      )}
      footer={
        omittedCount > 0 ? (
          <AppText tone="neutral">{`And ${formatCount(omittedCount, 'more problem')}`}</AppText>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  message: { flex: 1, paddingTop: 2 },
});
