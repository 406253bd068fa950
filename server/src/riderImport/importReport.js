import { needsMapPin, sortBy } from '@ridebell/domain';

const PREVIEW_RIDER_COUNT = 20;
const MAX_REPORTED_ROW_ERRORS = 1000;

function serializePreviewRider({ row, action, after }, clientIndex) {
  return {
    row,
    action,
    name: after.name,
    externalId: after.externalId,
    clientName: clientIndex.getClientName(after.clientId),
    needs: after.needs,
    usesWheelchair: after.usesWheelchair,
    defaultEscortCount: after.defaultEscortCount,
    defaultPickup: after.defaultPickup,
    defaultDropoff: after.defaultDropoff,
  };
}

/** Builds the response of an import. With row errors nothing is imported, so its counts are 0. */
export function createImportReport(file, plan) {
  const rowErrors = sortBy([...file.rowErrors, ...plan.rowErrors], (error) => error.row);
  const isValid = rowErrors.length === 0;
  const countChanges = (predicate) => (isValid ? plan.changes.filter(predicate).length : 0);
  return {
    createdCount: countChanges(({ action }) => action === 'create'),
    updatedCount: countChanges(({ action }) => action === 'update'),
    unchangedCount: countChanges(({ action }) => action === 'unchanged'),
    needsPinCount: countChanges(({ after }) => needsMapPin(after)),
    createdClientCount: isValid ? plan.clientIndex.newClients.length : 0,
    rowCount: file.rowCount,
    rowErrorCount: rowErrors.length,
    rowErrors: rowErrors.slice(0, MAX_REPORTED_ROW_ERRORS),
    columnMapping: file.columnMapping,
    columns: file.columns,
    previewRiders: plan.changes
      .slice(0, PREVIEW_RIDER_COUNT)
      .map((change) => serializePreviewRider(change, plan.clientIndex)),
  };
}
