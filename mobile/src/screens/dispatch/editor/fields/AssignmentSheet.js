import ResourcePickerSheet from '../../../../components/resources/ResourcePickerSheet';

export default function AssignmentSheet({ editor, resourceType, onClose }) {
  function assignResource(resource) {
    editor.changePlan({ [resourceType]: resource });
    onClose();
  }

  return (
    <ResourcePickerSheet
      plan={editor.plan}
      resourceType={resourceType}
      availabilityQuery={editor.availabilityQuery}
      onChoose={assignResource}
      onClose={onClose}
    />
  );
}
