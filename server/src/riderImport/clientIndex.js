import { randomUUID } from 'node:crypto';
import { groupBy, indexById, normalizeSearchText } from '@ridebell/domain';

/** An index of an organization's clients by name. Unknown names collect in `newClients`. */
export function createClientIndex(storedClients) {
  const clientById = indexById(storedClients);
  const clientsByName = groupBy(storedClients, (client) => normalizeSearchText(client.name));
  const newClients = [];

  return {
    newClients,

    getClientName: (clientId) => clientById.get(clientId)?.name ?? null,

    /** Returns the id of the client named `name`. Among several, `currentClientId` is preferred. */
    resolveClientId(name, currentClientId) {
      const key = normalizeSearchText(name);
      if (!clientsByName.has(key)) {
        const client = { id: randomUUID(), name };
        newClients.push(client);
        clientById.set(client.id, client);
        clientsByName.set(key, [client]);
      }
      const clientIds = clientsByName.get(key).map((client) => client.id);
      return clientIds.includes(currentClientId) ? currentClientId : clientIds[0];
    },
  };
}
