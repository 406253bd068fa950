import { iterateBatches } from '../db/batches.js';
import { defineBulkInsert } from '../db/queryHelpers.js';
import { clients, riders } from '../db/schema/index.js';
import { runWithOrganizationLock } from '../db/transactions.js';
import { iterateRecordPages } from '../records/iterateRecordPages.js';
import { createSearchFields } from '../records/recordQueries.js';
import { saveRiderChanges } from '../records/saveRiderChanges.js';
import { createImportReport } from './importReport.js';
import { planImport } from './planImport.js';
import { readFileInWorker } from './readFileInWorker.js';

const insertClients = defineBulkInsert(clients);

async function loadRecords(database, table, orgId) {
  const records = [];
  for await (const page of iterateRecordPages(database, { table }, orgId)) records.push(...page);
  return records;
}

async function planFile({ database }, orgId, file) {
  return planImport(file.rows, {
    storedRiders: await loadRecords(database, riders, orgId),
    storedClients: await loadRecords(database, clients, orgId),
  });
}

async function createClients(database, orgId, newClients) {
  for await (const batch of iterateBatches(newClients)) {
    await insertClients(
      database,
      batch.map((client) => ({ ...client, ...createSearchFields(client), orgId, notes: '' })),
    );
  }
}

/** Imports all riders of a file in one transaction, or none if the report has `rowErrors`. */
export async function importRiders(context, organization, { bytes, columnMapping, isDryRun }) {
  const { id: orgId, timeZone } = organization;
  const file = await readFileInWorker({ bytes, columnMapping, timeZone });
  if (isDryRun) return createImportReport(file, await planFile(context, orgId, file));

  return runWithOrganizationLock(context, orgId, async (transaction) => {
    const plan = await planFile(transaction, orgId, file);
    const report = createImportReport(file, plan);
    if (report.rowErrorCount > 0) return report;
    await createClients(transaction.database, orgId, plan.clientIndex.newClients);
    return { ...report, ...(await saveRiderChanges(transaction, organization, plan.changes)) };
  });
}
