import Screen from '../../../components/layout/Screen';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import ColumnsStep from './ColumnsStep';
import FileStep from './FileStep';
import ImportFooter from './ImportFooter';
import PreviewStep from './PreviewStep';
import ResultStep from './ResultStep';
import UploadProgress from './UploadProgress';
import { useImportSteps } from './useImportSteps';

const STEPS = {
  file: { overline: 'Step 1 of 3', title: 'Import riders', Content: FileStep },
  columns: { overline: 'Step 2 of 3', title: 'Check columns', Content: ColumnsStep },
  preview: { overline: 'Step 3 of 3', title: 'Check riders', Content: PreviewStep },
  result: { title: 'Import riders', Content: ResultStep },
};

export default function RiderImportScreen() {
  const steps = useImportSteps();
  const { step, pendingUpload, isImporting } = steps;
  const { overline, title, Content } = STEPS[step];
  // An import that has started continues after the user leaves.
  useDiscardGuard(['columns', 'preview'].includes(step) && !isImporting);

  return (
    <Screen
      overline={overline}
      title={title}
      footer={!pendingUpload && <ImportFooter steps={steps} />}
    >
      {pendingUpload ? (
        <UploadProgress upload={pendingUpload} isImporting={isImporting} />
      ) : (
        <Content steps={steps} />
      )}
    </Screen>
  );
}
