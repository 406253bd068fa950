/** `recordType` is 'vehicle', 'driver', 'client' or 'rider'. */
export function createRecordsApi(http) {
  const getPath = (orgId, recordType) => `/organizations/${orgId}/${recordType}s`;
  return {
    listRecords: (orgId, recordType, params) => http.get(getPath(orgId, recordType), { params }),
    getRecord: (orgId, recordType, id) => http.get(`${getPath(orgId, recordType)}/${id}`),
    createRecord: (orgId, recordType, input) => http.post(getPath(orgId, recordType), input),
    updateRecord: (orgId, recordType, id, update) =>
      http.patch(`${getPath(orgId, recordType)}/${id}`, update),
    deleteRecord: (orgId, recordType, id, params) =>
      http.delete(`${getPath(orgId, recordType)}/${id}`, { params }),
    decideAddressChange: (orgId, riderId, decision) =>
      http.post(`${getPath(orgId, 'rider')}/${riderId}/address-change`, decision),
    listPlaces: (orgId, params) => http.get(`/organizations/${orgId}/places`, { params }),
  };
}
