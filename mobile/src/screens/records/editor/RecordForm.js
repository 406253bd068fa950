import { useNavigation } from '@react-navigation/native';
import IconButton from '../../../components/controls/IconButton';
import Screen from '../../../components/layout/Screen';
import ScrollContent from '../../../components/layout/ScrollContent';
import { useToast } from '../../../context/ToastProvider';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { RECORD_TYPES } from '../../../utils/recordTypes';
import { useRecordDeletion } from '../useRecordDeletion';
import ClientFields from './ClientFields';
import DriverFields from './DriverFields';
import RecordFormFooter from './RecordFormFooter';
import RiderFields from './RiderFields';
import { useRecordForm } from './useRecordForm';
import VehicleFields from './VehicleFields';

const FIELDS_BY_RECORD_TYPE = {
  vehicle: VehicleFields,
  driver: DriverFields,
  client: ClientFields,
  rider: RiderFields,
};

/** `record` is undefined for a new one. */
export default function RecordForm({ recordType, record }) {
  const navigation = useNavigation();
  const showToast = useToast();
  const form = useRecordForm(recordType, record, handleSaved);
  const deletion = useRecordDeletion(recordType, record, closeEditor);
  const allowLeaving = useDiscardGuard(form.isDirty);
  const Fields = FIELDS_BY_RECORD_TYPE[recordType];

  function closeEditor() {
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  }

  function handleSaved({ overloadedManifests = [], ...savedRecord }) {
    if (savedRecord.formerPlaces || overloadedManifests.length > 0) {
      allowLeaving();
      navigation.popTo('RiderDetail', { riderId: savedRecord.id, overloadedManifests });
      return;
    }
    const name = RECORD_TYPES[recordType].getTitle(savedRecord);
    showToast(`${name} was ${record ? 'saved' : 'added'}`);
    closeEditor();
  }

  const deleteButton = (
    <IconButton
      icon="trash-outline"
      tone="danger"
      label={`Delete ${recordType}`}
      disabled={deletion.isPending}
      onPress={deletion.deleteRecord}
    />
  );

  return (
    <Screen
      title={`${record ? 'Edit' : 'New'} ${recordType}`}
      // A rider is deleted from their detail screen, to which this editor returns.
      actions={record && recordType !== 'rider' && deleteButton}
      footer={
        <RecordFormFooter recordType={recordType} record={record} form={form} deletion={deletion} />
      }
    >
      <ScrollContent>
        <Fields form={form} record={record} />
      </ScrollContent>
    </Screen>
  );
}
