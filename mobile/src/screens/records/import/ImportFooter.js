import { useNavigation } from '@react-navigation/native';
import { findColumnMappingError } from '@ridebell/domain';
import PillButton from '../../../components/controls/PillButton';
import Banner from '../../../components/feedback/Banner';
import ErrorBanner from '../../../components/feedback/ErrorBanner';
import Row from '../../../components/layout/Row';

export default function ImportFooter({ steps }) {
  const navigation = useNavigation();
  const { step, report, columnMapping, failure } = steps;
  const mappingError = step === 'columns' ? findColumnMappingError(columnMapping) : null;

  function listButtons() {
    const otherFileButton = { label: 'Other file', onPress: steps.chooseFile };
    const doneButton = { label: 'Done', onPress: navigation.goBack };
    if (step === 'file') return [{ label: 'Choose a file', onPress: steps.chooseFile }];
    if (step === 'columns') {
      return [
        { ...otherFileButton, variant: 'secondary' },
        { label: 'Preview', disabled: Boolean(mappingError), onPress: steps.showPreview },
      ];
    }
    if (step === 'preview') {
      const importButton = { label: 'Import', onPress: steps.importRiders };
      return [
        { label: 'Columns', variant: 'secondary', onPress: steps.showColumns },
        report.rowErrorCount > 0 ? otherFileButton : importButton,
      ];
    }
    if (report.needsPinCount === 0) return [doneButton];
    return [
      { ...doneButton, variant: 'secondary' },
      { label: 'Set map pins', onPress: () => navigation.navigate('MissingPins') },
    ];
  }

  return (
    <>
      {Boolean(mappingError) && <Banner tone="accent" title={mappingError} />}
      <ErrorBanner error={failure?.error} onRetry={failure?.retry} />
      <Row>
        {listButtons().map((button) => (
          <PillButton key={button.label} fillsRow {...button} />
        ))}
      </Row>
    </>
  );
}
