import {
  assignColumn,
  formatCount,
  formatList,
  listColumnFields,
  RIDER_IMPORT_FIELDS,
  RIDER_IMPORT_LABELS,
} from '@ridebell/domain';
import { useState } from 'react';
import IconTile from '../../../components/display/IconTile';
import ListRow from '../../../components/display/ListRow';
import ItemList from '../../../components/lists/ItemList';
import OptionSheet from '../../../components/sheets/OptionSheet';
import ColumnCard from './ColumnCard';

function listFieldOptions(columnMapping, header) {
  const fieldOptions = RIDER_IMPORT_FIELDS.map(({ name, label }) => {
    const isTaken = Boolean(columnMapping[name]) && columnMapping[name] !== header;
    return { value: name, label, description: isTaken && `Now read from “${columnMapping[name]}”` };
  });
  return [{ value: null, label: 'Not imported' }, ...fieldOptions];
}

export default function ColumnsStep({ steps: { file, report, columnMapping, changeMapping } }) {
  const [editedHeader, setEditedHeader] = useState(null);

  function renderColumn(column) {
    const fields = listColumnFields(columnMapping, column.header);
    return (
      <ColumnCard
        column={column}
        fieldLabel={formatList(fields.map((field) => RIDER_IMPORT_LABELS[field]))}
        onPress={() => setEditedHeader(column.header)}
      />
    );
  }

  return (
    <>
      <ItemList
        items={report.columns}
        keyExtractor={(column) => column.header}
        renderRow={renderColumn}
        header={
          <ListRow
            leading={<IconTile icon="document-text" size={44} />}
            title={file.name}
            subtitle={`${formatCount(report.rowCount, 'row')}. Tap a column to change how it is read.`}
          />
        }
      />
      {editedHeader !== null && (
        <OptionSheet
          title={`Read “${editedHeader}” as`}
          options={listFieldOptions(columnMapping, editedHeader)}
          value={listColumnFields(columnMapping, editedHeader)[0] ?? null}
          onChange={(field) => changeMapping(assignColumn(columnMapping, editedHeader, field))}
          onClose={() => setEditedHeader(null)}
        />
      )}
    </>
  );
}
