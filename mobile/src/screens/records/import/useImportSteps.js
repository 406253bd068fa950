import { useNavigation } from '@react-navigation/native';
import { IMPORT_FILE_SIZE_MESSAGE, LIMITS } from '@ridebell/domain';
import { useState } from 'react';
import { useServices } from '../../../context/ServicesProvider';
import { useToast } from '../../../context/ToastProvider';
import { useUploadRiderFile } from '../../../hooks/useRecordFiles';

// File providers give CSV files many different types, and the server decides by content.
const PICKED_MIME_TYPES = ['*/*'];

async function pickRiderFile(files) {
  const file = await files.pickFile(PICKED_MIME_TYPES).catch((cause) => {
    throw new Error("The file couldn't be opened. Save it to this phone and try again.", { cause });
  });
  if (file?.size > LIMITS.importFileBytes) throw new Error(IMPORT_FILE_SIZE_MESSAGE);
  return file;
}

/**
 * The state of an import. `step` is 'file', 'columns', 'preview' or 'result', and `report` is the
 * server's latest answer. A failed action stays on its step, and sets `failure` to `{ error, retry }`.
 */
export function useImportSteps() {
  const { files } = useServices().adapters;
  const navigation = useNavigation();
  const showToast = useToast();
  const dryRun = useUploadRiderFile({ dryRun: true });
  const realRun = useUploadRiderFile({ dryRun: false });
  const [state, setState] = useState({ step: 'file' });
  const [failure, setFailure] = useState(null);
  const { file, report, columnMapping } = state;

  async function runAction(action) {
    setFailure(null);
    try {
      await action();
    } catch (error) {
      setFailure({ error, retry: () => runAction(action) });
      if (!navigation.isFocused()) showToast(error.message, { tone: 'danger' });
    }
  }

  async function readColumns(pickedFile) {
    const proposal = await dryRun.mutateAsync({ file: pickedFile });
    // A corrected file with the same columns keeps the mapping that the user has checked.
    const listHeaders = ({ columns }) => columns.map((column) => column.header).join('\n');
    const hasSameColumns = Boolean(report) && listHeaders(report) === listHeaders(proposal);
    setState({
      step: 'columns',
      file: pickedFile,
      report: proposal,
      columnMapping: hasSameColumns ? columnMapping : proposal.columnMapping,
    });
  }

  async function chooseFile() {
    const pickedFile = await pickRiderFile(files);
    if (pickedFile) await runAction(() => readColumns(pickedFile));
  }

  async function showPreview() {
    const isReportCurrent = columnMapping === report.columnMapping;
    const preview = isReportCurrent ? report : await dryRun.mutateAsync({ file, columnMapping });
    setState({ step: 'preview', file, report: preview, columnMapping: preview.columnMapping });
  }

  async function importRiders() {
    const result = await realRun.mutateAsync({ file, columnMapping });
    setState({ ...state, step: 'result', report: result });
    if (!navigation.isFocused()) showToast(`${file.name} was imported`);
  }

  return {
    ...state,
    failure,
    isImporting: realRun.isPending,
    pendingUpload: [dryRun, realRun].find((upload) => upload.isPending),
    changeMapping: (mapping) => setState({ ...state, columnMapping: mapping }),
    showColumns: () => runAction(() => setState({ ...state, step: 'columns' })),
    chooseFile: () => runAction(chooseFile),
    showPreview: () => runAction(showPreview),
    importRiders: () => runAction(importRiders),
  };
}
