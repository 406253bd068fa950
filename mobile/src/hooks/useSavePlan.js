import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useServices } from '../context/ServicesProvider';
import { useOrganization } from '../context/SessionProvider';
import { QUERY_SCOPES } from '../services/queryClient';

function getEndpoints({ manifests, schedules }, resourceType) {
  return resourceType === 'schedule'
    ? { create: schedules.createSchedule, update: schedules.updateSchedule }
    : { create: manifests.createManifest, update: manifests.updateManifest };
}

/**
 * The mutation takes `{ resourceType, input, dryRun }`. It updates the 'manifest' or 'schedule' of
 * `source`, or creates one with `creationId` if `source` has none.
 */
export function useSavePlan(source, creationId) {
  const { api } = useServices();
  const orgId = useOrganization().id;
  const unansweredInputRef = useRef(null);

  // A creation whose response was lost may have been stored. The server answers a repeated id with
  // the stored resource, so any edits since then must follow as an update.
  async function createResource({ create, update }, input) {
    const hasLaterEdits = ![null, input].includes(unansweredInputRef.current);
    try {
      const resource = await create(orgId, { ...input, id: creationId });
      if (!hasLaterEdits) return resource;
      return await update(creationId, { ...input, version: resource.version });
    } catch (error) {
      if (error.isRetryable) unansweredInputRef.current ??= input;
      throw error;
    }
  }

  return useMutation({
    mutationFn({ resourceType, input, dryRun }) {
      const endpoints = getEndpoints(api, resourceType);
      const storedResource = source[resourceType];
      if (storedResource) return endpoints.update(storedResource.id, input, { dryRun });
      if (dryRun) return endpoints.create(orgId, { ...input, id: creationId }, { dryRun });
      return createResource(endpoints, input);
    },
    meta: { invalidates: [QUERY_SCOPES.trips] },
  });
}

/** The mutation takes the id of a draft. */
export function useDeleteDraft() {
  const { api } = useServices();
  return useMutation({
    mutationFn: (manifestId) => api.manifests.deleteDraft(manifestId),
    meta: { invalidates: [QUERY_SCOPES.trips] },
  });
}
