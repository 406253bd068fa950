import { sql } from 'drizzle-orm';
import { iterateBatches } from '../db/batches.js';
import { defineBulkInsert } from '../db/bulkInserts.js';
import { clients, riders } from '../db/schema/index.js';
import { runWithOrganizationLock } from '../db/transactions.js';
import { iterateRecordPages } from '../records/iterateRecordPages.js';
import { createSearchFields } from '../records/recordQueries.js';
import { saveRiderChanges } from '../records/saveRiderChanges.js';
import { createImportReport } from './importReport.js';
import { planImport } from './planImport.js';
import { readFileInChildProcess } from './readFileInChildProcess.js';

const LARGE_IMPORT_RIDER_COUNT = 1000;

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

/** Until its statistics are current, PostgreSQL sorts all of an organization's riders for each page. */
async function analyzeRiders(database) {
  await database.execute(sql`analyze (skip_locked) riders (org_id, deleted_at, search_text)`);
}

function storeFile(context, organization, file) {
  return runWithOrganizationLock(context, organization.id, async (transaction) => {
    const plan = await planFile(transaction, organization.id, file);
    const report = createImportReport(file, plan);
    if (report.rowErrorCount > 0) return report;
    await createClients(transaction.database, organization.id, plan.clientIndex.newClients);
    const effects = await saveRiderChanges(transaction, organization, plan.changes);
    if (report.createdCount >= LARGE_IMPORT_RIDER_COUNT) await analyzeRiders(transaction.database);
    return { ...report, ...effects };
  });
}

/** Imports all riders of a file in one transaction, or none if the report has `rowErrors`. */
export async function importRiders(context, organization, { bytes, columnMapping, isDryRun }) {
  const file = await readFileInChildProcess({
    bytes,
    columnMapping,
    timeZone: organization.timeZone,
  });
  if (!isDryRun) return storeFile(context, organization, file);
  return createImportReport(file, await planFile(context, organization.id, file));
}
