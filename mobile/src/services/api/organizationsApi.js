export function createOrganizationsApi(http) {
  return {
    createOrganization: (input) => http.post('/organizations', input),
    updateOrganization: (orgId, update) => http.patch(`/organizations/${orgId}`, update),
    rotateInviteCode: (orgId) => http.post(`/organizations/${orgId}/invite-code/rotate`),
    redeemReceipt: (orgId, receipt) =>
      http.post(`/organizations/${orgId}/subscription/receipts`, { receipt }),
    listMembers: (orgId, params) => http.get(`/organizations/${orgId}/memberships`, { params }),
    changeStaffRole: (orgId, { membershipId, role }) =>
      http.patch(`/organizations/${orgId}/memberships/${membershipId}`, { role }),
    removeMember: (orgId, membershipId) =>
      http.delete(`/organizations/${orgId}/memberships/${membershipId}`),
    listInvitations: (orgId) => http.get(`/organizations/${orgId}/invitations`),
    createInvitation: (orgId, input) => http.post(`/organizations/${orgId}/invitations`, input),
    resendInvitation: (orgId, invitationId) =>
      http.post(`/organizations/${orgId}/invitations/${invitationId}/resend`),
    revokeInvitation: (orgId, invitationId) =>
      http.delete(`/organizations/${orgId}/invitations/${invitationId}`),
    acceptInvitation: (input) => http.post('/invitations/accept', input),
  };
}
