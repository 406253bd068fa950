import { bulkCancellationSchema, countRidersOnBoard, formatCount } from '@ridebell/domain';
import { useBulkCancellation } from '../../hooks/useBulkChanges';
import { useRequestForm } from '../../hooks/useRequestForm';
import Banner from '../feedback/Banner';
import FormTextField from '../forms/FormTextField';
import SubmitButton from '../forms/SubmitButton';
import Column from '../layout/Column';
import ItemList from '../lists/ItemList';
import ModalSheet from '../sheets/ModalSheet';
import ManifestSummaryRow from './ManifestSummaryRow';

const noteSchema = bulkCancellationSchema.pick({ note: true });

function renderManifest(manifest) {
  const onboardCount = countRidersOnBoard(manifest);
  const statusStyle =
    onboardCount > 0 ? { label: `${onboardCount} on board`, tone: 'danger' } : undefined;
  return <ManifestSummaryRow manifest={manifest} statusStyle={statusStyle} />;
}

/** `onboardNames` is optional, because a summary only counts its riders. */
export default function BulkCancellationSheet({ manifests, onboardNames, onSuccess, onClose }) {
  const cancellation = useBulkCancellation();
  const tripsText = formatCount(manifests.length, 'trip');
  const onboardCount = manifests.reduce((sum, manifest) => sum + countRidersOnBoard(manifest), 0);
  const form = useRequestForm({
    schema: noteSchema,
    defaultValues: { note: '' },
    async onSubmit({ note }) {
      await cancellation.mutateAsync({ manifestIds: manifests.map(({ id }) => id), note });
      onSuccess(`${tripsText} cancelled`);
    },
  });

  const header = (
    <Column>
      {onboardCount > 0 && (
        <Banner
          title={`${formatCount(onboardCount, 'rider is', 'riders are')} on board`}
          message={`${onboardNames ?? 'They'} must still be dropped off. Agree with the driver where.`}
        />
      )}
      <FormTextField
        form={form}
        name="note"
        label="Note for the alert (optional)"
        placeholder="Roads are closed"
        autoComplete="off"
      />
    </Column>
  );

  return (
    <ModalSheet
      title={`Cancel ${tripsText}?`}
      subtitle="Drivers, guardians and riders get an alert. This can't be undone."
      hasUnsavedChanges={form.isDirty}
      footer={<SubmitButton form={form} label={`Cancel ${tripsText}`} variant="danger" />}
      onClose={onClose}
    >
      <ItemList items={manifests} header={header} renderRow={renderManifest} />
    </ModalSheet>
  );
}
