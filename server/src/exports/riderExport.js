import { getLocalDate, RIDER_IMPORT_LABELS, RIDER_PLACES } from '@ridebell/domain';
import { iterateRecordPages } from '../records/iterateRecordPages.js';
import { riderRecordType } from '../records/riderRecords.js';

// The headers are the labels of import fields, so the file can be imported as it is.
function createColumn(importField, getValue) {
  return { header: RIDER_IMPORT_LABELS[importField], getValue };
}

const COLUMNS = [
  createColumn('name', (rider) => rider.name),
  createColumn('externalId', (rider) => rider.externalId),
  createColumn('client', (rider) => rider.clientName),
  createColumn('needs', (rider) => rider.needs),
  createColumn('usesWheelchair', (rider) => (rider.usesWheelchair ? 'Yes' : 'No')),
  createColumn('defaultEscortCount', (rider) => rider.defaultEscortCount),
  ...RIDER_PLACES.flatMap(({ field, prefix }) => [
    createColumn(`${prefix}Label`, (rider) => rider[field]?.label),
    createColumn(`${prefix}Address`, (rider) => rider[field]?.address),
    createColumn(`${prefix}Lat`, (rider) => rider[field]?.lat),
    createColumn(`${prefix}Lng`, (rider) => rider[field]?.lng),
  ]),
  createColumn('riderId', (rider) => rider.id),
];

export function createRiderExport({ database, clock }, organization) {
  return {
    fileName: `riders-${getLocalDate(clock.now(), organization.timeZone)}.csv`,
    columns: COLUMNS,
    pages: iterateRecordPages(database, riderRecordType, organization.id),
  };
}
