export function createLinksApi(http) {
  return {
    requestLink: (input) => http.post('/link-requests', input),
    withdrawLinkRequest: (requestId) => http.delete(`/link-requests/${requestId}`),
    listLinkRequests: (orgId, params) =>
      http.get(`/organizations/${orgId}/link-requests`, { params }),
    approveLinkRequest: (orgId, requestId, riderIds) =>
      http.post(`/organizations/${orgId}/link-requests/${requestId}/approve`, { riderIds }),
    declineLinkRequest: (orgId, requestId) =>
      http.post(`/organizations/${orgId}/link-requests/${requestId}/decline`),
    listRiderLinks: (orgId, riderId) => http.get(`/organizations/${orgId}/riders/${riderId}/links`),
    createGuardianLink: (orgId, input) =>
      http.post(`/organizations/${orgId}/guardian-links`, input),
    revokeGuardianLink: (orgId, linkId) =>
      http.delete(`/organizations/${orgId}/guardian-links/${linkId}`),
    unlinkRiderAccount: (orgId, riderId) =>
      http.delete(`/organizations/${orgId}/riders/${riderId}/account`),
  };
}
