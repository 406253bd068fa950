import { formatCount } from '@ridebell/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import SpringPressable from '../../../components/controls/SpringPressable';
import Icon from '../../../components/display/Icon';
import StatusChip from '../../../components/display/StatusChip';
import GroupRidersSheet from '../../../components/manifests/GroupRidersSheet';
import { spacing, touchTargets } from '../../../styles/tokens';
import OnboardSheet from './OnboardSheet';

/** The header's chip: the count on board, or a group's size. It opens the list of those riders. */
export default function OnboardButton({ manifest, onRecord }) {
  const [isOpen, setIsOpen] = useState(false);
  const { kind, onboardCount, peakPassengerCount } = manifest;
  const isGroup = kind === 'group';
  const Sheet = isGroup ? GroupRidersSheet : OnboardSheet;
  const chipStyle = isGroup
    ? { label: formatCount(peakPassengerCount, 'rider'), tone: 'info' }
    : { label: `${onboardCount} on board`, tone: onboardCount > 0 ? 'success' : 'neutral' };
  return (
    <>
      <SpringPressable
        accessibilityLabel={`${chipStyle.label}. Show riders`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <StatusChip {...chipStyle} />
        <Icon name="chevron-down" tone="neutral" size={14} />
      </SpringPressable>
      {isOpen && <Sheet manifest={manifest} onRecord={onRecord} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tinyGap,
    minHeight: touchTargets.standard,
  },
});
