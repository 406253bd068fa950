import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '../context/ServicesProvider';
import { useOrganization } from '../context/SessionProvider';
import { RECORD_MUTATION_META } from './useRecords';

const BYTE_ORDER_MARK = '\ufeff';

/** The mutation takes `{ file, columnMapping }`. `uploadFraction` is the part sent, from 0 to 1. */
export function useUploadRiderFile({ dryRun }) {
  const { api } = useServices();
  const orgId = useOrganization().id;
  const [uploadFraction, setUploadFraction] = useState(0);
  const mutation = useMutation({
    onMutate: () => setUploadFraction(0),
    mutationFn: (upload) =>
      api.records.importRiders(orgId, upload, {
        dryRun,
        onUploadProgress: ({ progress = 0 }) => setUploadFraction(progress),
      }),
    meta: dryRun ? undefined : RECORD_MUTATION_META,
  });
  return { ...mutation, uploadFraction };
}

/** Excel needs the mark to read UTF-8, and some HTTP clients drop it when they decode text. */
function restoreByteOrderMark(text) {
  return text.startsWith(BYTE_ORDER_MARK) ? text : BYTE_ORDER_MARK + text;
}

/** The mutation takes `{ fileName, params }`, and opens the share sheet with the export. */
export function useShareExport(exportName) {
  const { api, adapters } = useServices();
  const orgId = useOrganization().id;

  async function shareExport({ fileName, params }) {
    const text = restoreByteOrderMark(await api.records.getExport(orgId, exportName, params));
    try {
      await adapters.files.shareTextFile({ name: fileName, mimeType: 'text/csv', text });
    } catch (cause) {
      throw new Error("The file couldn't be shared. Check that this phone has free storage.", {
        cause,
      });
    }
  }

  return useMutation({ mutationFn: shareExport });
}
