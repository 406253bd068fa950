import { clientSchema } from '@ridebell/domain';
import { and, eq } from 'drizzle-orm';
import { clients, riders } from '../db/schema/index.js';

export const clientRecordType = {
  name: 'client',
  table: clients,
  schema: clientSchema,

  async prepareDeletion({ database }, organization, client) {
    await database
      .update(riders)
      .set({ clientId: null })
      .where(and(eq(riders.orgId, organization.id), eq(riders.clientId, client.id)));
  },
};
