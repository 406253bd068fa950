import { formatCount, IMPORT_FILE_SIZE_TEXT, LIMITS } from '@ridebell/domain';
import IconLine from '../../../components/display/IconLine';
import EmptyState from '../../../components/feedback/EmptyState';
import Card from '../../../components/layout/Card';
import ScrollContent from '../../../components/layout/ScrollContent';

const FACTS = [
  'Column names, then a row per rider.',
  'Only a name is required. Addresses, ID, client, needs and wheelchair are read too.',
  'Importing again updates your riders, and adds no duplicates.',
  'You see a preview before it is saved.',
];

export default function FileStep() {
  return (
    <ScrollContent>
      <EmptyState
        icon="document-text"
        title="Add a whole roster at once"
        message={`Choose a CSV, TSV or Excel (.xlsx) file of up to ${IMPORT_FILE_SIZE_TEXT} and ${formatCount(LIMITS.importRowCount, 'row')}.`}
      />
      <Card>
        {FACTS.map((fact) => (
          <IconLine key={fact} icon="checkmark-circle" iconTone="success" text={fact} />
        ))}
      </Card>
    </ScrollContent>
  );
}
