import { MINUTE_MS } from '@ridebell/domain';

// Enough for a 10 MB file on a mobile connection of 300 kbit/s.
const FILE_TIMEOUT_MS = 5 * MINUTE_MS;

function createImportForm({ file, columnMapping }) {
  const form = new FormData();
  form.append('file', file.formDataValue);
  if (columnMapping) form.append('columnMapping', JSON.stringify(columnMapping));
  return form;
}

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
    listUnpinnedAddresses: (orgId, params) =>
      http.get(`/organizations/${orgId}/unpinned-addresses`, { params }),
    setAddressPin: (orgId, input) => http.post(`/organizations/${orgId}/address-pins`, input),
    setSharedPickup: (orgId, input) => http.post(`/organizations/${orgId}/shared-pickups`, input),

    /** `upload` is `{ file, columnMapping }`, with a `file` from the files adapter. */
    importRiders: (orgId, upload, { dryRun, onUploadProgress }) =>
      http.postForm(`${getPath(orgId, 'rider')}/import`, createImportForm(upload), {
        params: { dryRun },
        timeout: FILE_TIMEOUT_MS,
        onUploadProgress,
      }),

    /** Resolves to CSV text. `exportName` is 'riders' or 'trip-log'. */
    getExport: (orgId, exportName, params) =>
      http.get(`/organizations/${orgId}/exports/${exportName}`, {
        params,
        timeout: FILE_TIMEOUT_MS,
      }),
  };
}
