import { formatCount } from '@ridebell/domain';
import Column from '../../../components/layout/Column';
import Section from '../../../components/layout/Section';
import ItemList from '../../../components/lists/ItemList';
import ImportCounts from './ImportCounts';
import PreviewRiderRow from './PreviewRiderRow';
import RowErrorList from './RowErrorList';

export default function PreviewStep({ steps: { report } }) {
  const { previewRiders, rowCount, rowErrorCount } = report;
  if (rowErrorCount > 0) return <RowErrorList report={report} />;

  const riderCountText = formatCount(rowCount, 'rider');
  const isPartial = previewRiders.length < rowCount;
  return (
    <ItemList
      items={previewRiders}
      keyExtractor={(rider) => String(rider.row)}
      renderRow={(rider) => <PreviewRiderRow rider={rider} />}
      header={
        <Column>
          <ImportCounts report={report} />
          <Section
            title={
              isPartial ? `First ${previewRiders.length} of ${riderCountText}` : riderCountText
            }
          />
        </Column>
      }
    />
  );
}
