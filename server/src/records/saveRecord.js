import { eq } from 'drizzle-orm';
import { runWithOrganizationLock } from '../db/transactions.js';
import { createIdConflictError } from '../http/errors.js';
import { invalidateSnapshots } from '../realtime/changeChannel.js';
import { createSearchFields, getRecord, requireRecord } from './recordQueries.js';

// A record type is `{ name, table, schema }`, with these optional members:
// - `columns`, `querySchema` and `createFilter(query)`, for reading;
// - `prepareSave(transaction, organization, { before, after })`, which may refuse a save, and
//   returns more fields to store. `before` is null for a new record;
// - `finishUpdate(transaction, organization, { before, after })`, which returns more response fields;
// - `prepareDeletion(transaction, organization, record, { isConfirmed })`, which may refuse a
//   deletion, and returns more fields to store.

export function createRecord(context, recordType, organization, input) {
  const { table, prepareSave } = recordType;
  return runWithOrganizationLock(context, organization.id, async (transaction) => {
    const { database } = transaction;
    const [existingRecord] = input.id
      ? await database.select().from(table).where(eq(table.id, input.id))
      : [];
    if (existingRecord) {
      if (existingRecord.orgId !== organization.id || existingRecord.deletedAt) {
        throw createIdConflictError();
      }
      return getRecord(database, recordType, organization.id, input.id);
    }
    const extraFields = await prepareSave?.(transaction, organization, {
      before: null,
      after: input,
    });
    const [{ id }] = await database
      .insert(table)
      .values({ ...input, ...extraFields, ...createSearchFields(input), orgId: organization.id })
      .returning({ id: table.id });
    return getRecord(database, recordType, organization.id, id);
  });
}

export function updateRecord(context, recordType, organization, recordId, update) {
  const { table, prepareSave, finishUpdate } = recordType;
  return runWithOrganizationLock(context, organization.id, async (transaction) => {
    const { database } = transaction;
    const before = await requireRecord(database, recordType, organization.id, recordId);
    const change = { before, after: { ...before, ...update } };
    const extraFields = await prepareSave?.(transaction, organization, change);
    await database
      .update(table)
      .set({ ...update, ...extraFields, ...createSearchFields(change.after) })
      .where(eq(table.id, recordId));
    await invalidateSnapshots(transaction, [recordId]);
    const responseFields = await finishUpdate?.(transaction, organization, change);
    return {
      ...(await getRecord(database, recordType, organization.id, recordId)),
      ...responseFields,
    };
  });
}

export function deleteRecord(context, recordType, organization, recordId, options) {
  const { table, prepareDeletion } = recordType;
  return runWithOrganizationLock(context, organization.id, async (transaction) => {
    const { database, now } = transaction;
    const record = await requireRecord(database, recordType, organization.id, recordId);
    const extraFields = await prepareDeletion(transaction, organization, record, options);
    await database
      .update(table)
      .set({ ...extraFields, deletedAt: now })
      .where(eq(table.id, recordId));
    await invalidateSnapshots(transaction, [recordId]);
  });
}
