import { useNavigation } from '@react-navigation/native';
import TextButton from '../../../components/controls/TextButton';
import ErrorBanner from '../../../components/feedback/ErrorBanner';
import { useRecordDeletion } from '../useRecordDeletion';

export default function DeleteRiderButton({ rider }) {
  const navigation = useNavigation();
  const deletion = useRecordDeletion('rider', rider, () => {
    if (navigation.isFocused()) navigation.goBack();
  });
  return (
    <>
      <ErrorBanner error={deletion.error} onRetry={deletion.deleteRecord} />
      <TextButton
        label="Delete rider"
        icon="trash-outline"
        tone="danger"
        disabled={deletion.isPending}
        onPress={deletion.deleteRecord}
      />
    </>
  );
}
