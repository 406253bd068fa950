import IconLine from '../../../../components/display/IconLine';
import ErrorBanner from '../../../../components/feedback/ErrorBanner';
import ResourcePickerSheet from '../../../../components/resources/ResourcePickerSheet';
import { useToast } from '../../../../context/ToastProvider';
import { useAvailability, useReassignManifest } from '../../../../hooks/useAvailability';
import { RECORD_TYPES } from '../../../../utils/recordTypes';

/** Replaces a stored manifest's 'driver' or 'vehicle' as soon as one is chosen. */
export default function ReassignSheet({ manifest, resourceType, onClose }) {
  const showToast = useToast();
  const availabilityQuery = useAvailability(manifest, { excludedManifestId: manifest.id });
  const reassignment = useReassignManifest(manifest.id);
  const noticeText =
    manifest.status === 'draft'
      ? 'Your choice is saved at once.'
      : 'Your choice is saved at once, and drivers and guardians get an alert.';

  function finishReassignment(resource) {
    onClose();
    showToast(`${RECORD_TYPES[resourceType].getTitle(resource)} is now on this trip`);
  }

  function assignResource(resource) {
    if (resource.id === manifest[resourceType]?.id) {
      onClose();
      return;
    }
    reassignment.mutate(
      { [`${resourceType}Id`]: resource.id },
      { onSuccess: () => finishReassignment(resource) },
    );
  }

  return (
    <ResourcePickerSheet
      plan={manifest}
      resourceType={resourceType}
      availabilityQuery={availabilityQuery}
      isDisabled={reassignment.isPending}
      footer={
        reassignment.error ? (
          <ErrorBanner error={reassignment.error} />
        ) : (
          <IconLine icon="information-circle-outline" text={noticeText} />
        )
      }
      onChoose={assignResource}
      onClose={onClose}
    />
  );
}
