export function createManifestsApi(http) {
  return {
    listManifests: (orgId, params) => http.get(`/organizations/${orgId}/manifests`, { params }),
    listDriverManifests: (params) => http.get('/me/manifests', { params }),
    listAttentionItems: (orgId) => http.get(`/organizations/${orgId}/attention`),
    getAvailability: (orgId, input) => http.post(`/organizations/${orgId}/availability`, input),
    getManifest: (manifestId) => http.get(`/manifests/${manifestId}`),
    createManifest: (orgId, input) => http.post(`/organizations/${orgId}/manifests`, input),
    updateManifest: (manifestId, input) => http.put(`/manifests/${manifestId}`, input),
    deleteDraft: (manifestId) => http.delete(`/manifests/${manifestId}`),
    reassignManifest: (manifestId, input) => http.put(`/manifests/${manifestId}/assignment`, input),
    substituteResource: (orgId, input) =>
      http.post(`/organizations/${orgId}/manifests/substitute`, input),
    shiftManifests: (orgId, input) => http.post(`/organizations/${orgId}/manifests/shift`, input),
    cancelManifests: (orgId, input) => http.post(`/organizations/${orgId}/manifests/cancel`, input),
  };
}
