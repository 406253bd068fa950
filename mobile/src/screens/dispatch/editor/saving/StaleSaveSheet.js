import ActionSheet from '../../../../components/sheets/ActionSheet';

export default function StaleSaveSheet({ saving, latestVersion, onReload, onClose }) {
  return (
    <ActionSheet
      title="There is a newer version"
      subtitle="Someone saved a change while you were editing. Your edits are still here."
      actions={[
        {
          label: 'Save mine anyway',
          description: 'Replaces their changes',
          icon: 'cloud-upload',
          onPress: () => saving.overwriteVersion(latestVersion),
        },
        {
          label: 'Load the newer version',
          description: 'Discards your edits',
          icon: 'cloud-download',
          tone: 'info',
          onPress: onReload,
        },
      ]}
      onClose={onClose}
    />
  );
}
