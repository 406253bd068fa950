import { listGroupStatusActions } from '@ridebell/domain';
import PillButton from '../../../../components/controls/PillButton';
import Row from '../../../../components/layout/Row';

const BUTTON_PROPS = { variant: 'secondary', size: 'small', fillsRow: true };

export default function QuickActions({ manifest, commands }) {
  if (manifest.status === 'draft') {
    return <PillButton label="Finish this draft" size="small" onPress={commands.editManifest} />;
  }
  if (!manifest.isPublished) return null;
  return (
    <Row gap="smallGap">
      <PillButton
        {...BUTTON_PROPS}
        label="Announce"
        icon="megaphone-outline"
        onPress={() => commands.openSheet('announcement')}
      />
      {listGroupStatusActions(manifest).length > 0 ? (
        <PillButton
          {...BUTTON_PROPS}
          label="Set status"
          icon="flag-outline"
          onPress={() => commands.openSheet('groupStatus')}
        />
      ) : (
        <PillButton
          {...BUTTON_PROPS}
          label="Print"
          icon="print-outline"
          onPress={commands.printManifest}
        />
      )}
    </Row>
  );
}
