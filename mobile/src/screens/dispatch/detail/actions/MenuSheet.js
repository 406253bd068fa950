import {
  findStartAction,
  formatLongDate,
  formatManifestName,
  isEndedManifest,
  MINUTE_MS,
} from '@ridebell/domain';
import ActionSheet from '../../../../components/sheets/ActionSheet';
import { useOrganization } from '../../../../context/SessionProvider';
import { useNow } from '../../../../hooks/useClock';
import { buildMenuItem } from './actionText';

export default function MenuSheet({ manifest, commands, onClose }) {
  const organization = useOrganization();
  const startAction = findStartAction(manifest, useNow(MINUTE_MS));
  const isDraft = manifest.status === 'draft';
  const actions = [
    startAction && buildMenuItem(startAction, commands),
    manifest.kind === 'group' && {
      label: 'Rider list',
      icon: 'people',
      onPress: () => commands.openSheet('groupRiders'),
    },
    manifest.scheduleId && {
      label: 'View schedule',
      icon: 'repeat',
      onPress: commands.openSchedule,
    },
    {
      label: 'Duplicate',
      icon: 'copy',
      onPress: () => commands.openEditor({ duplicateOfId: manifest.id }),
    },
    manifest.stops.length > 0 && {
      label: 'Create return trip',
      icon: 'swap-horizontal',
      onPress: () => commands.openEditor({ returnOfId: manifest.id }),
    },
    { label: 'Print', icon: 'print', onPress: commands.printManifest },
    { label: 'Share as PDF', icon: 'share', onPress: commands.shareManifest },
    isDraft && {
      label: 'Delete draft',
      icon: 'trash',
      tone: 'danger',
      onPress: commands.deleteDraft,
    },
    !isDraft &&
      !isEndedManifest(manifest) && {
        label: 'Cancel manifest',
        icon: 'close-circle',
        tone: 'danger',
        onPress: () => commands.openSheet('cancellation'),
      },
  ];
  return (
    <ActionSheet
      title={formatManifestName(manifest, organization)}
      subtitle={formatLongDate(manifest.date)}
      actions={actions}
      onClose={onClose}
    />
  );
}
