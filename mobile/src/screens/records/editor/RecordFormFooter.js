import { useNavigation } from '@react-navigation/native';
import PillButton from '../../../components/controls/PillButton';
import ErrorBanner from '../../../components/feedback/ErrorBanner';
import Row from '../../../components/layout/Row';

/** Save, below any failure. When manifests need the vehicle or driver, it also offers a substitute. */
export default function RecordFormFooter({ recordType, record, form, deletion }) {
  const navigation = useNavigation();
  const blockingManifests = (deletion.error ?? form.updateError)?.details?.manifests;

  function saveRecord() {
    deletion.reset();
    form.submitForm();
  }

  function openSubstitution() {
    deletion.reset();
    navigation.navigate('Substitution', {
      resourceType: recordType,
      originalId: record.id,
      date: blockingManifests[0].date,
      endDate: blockingManifests.at(-1).date,
    });
  }

  return (
    <>
      {deletion.error ? (
        <ErrorBanner error={deletion.error} onRetry={deletion.deleteRecord} />
      ) : (
        <ErrorBanner error={form.submitError} onRetry={saveRecord} />
      )}
      <Row>
        {Boolean(blockingManifests) && (
          <PillButton label="Substitute" variant="secondary" fillsRow onPress={openSubstitution} />
        )}
        <PillButton label="Save" fillsRow isBusy={form.isSubmitting} onPress={saveRecord} />
      </Row>
    </>
  );
}
