import { GROUP_STATUS_LABELS, GROUP_STATUSES, suggestGroupStatus } from '@ridebell/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import PillButton from '../../../components/controls/PillButton';
import IconLine from '../../../components/display/IconLine';
import Row from '../../../components/layout/Row';
import { getManifestStatusStyle } from '../../../utils/statusStyles';
import { joinDetails } from '../../../utils/text';
import SecondaryAction from '../SecondaryAction';
import GroupNoteSheet from './GroupNoteSheet';

const STATUSES_WITH_NOTE = ['other', 'cancelled'];

/** The seven statuses of a group manifest. The one that the plan suggests is the primary action. */
export default function GroupStatusActions({ manifest, isLocked, onRecord, children }) {
  const [noteStatus, setNoteStatus] = useState(null);
  if (manifest.status !== 'in_progress') return children;

  const { groupStatus: currentStatus, groupNote } = manifest;
  const statusStyle = getManifestStatusStyle(manifest);
  const suggestedStatus = suggestGroupStatus(manifest);
  const recordStatus = (groupStatus, note) =>
    onRecord([{ kind: 'group_status', groupStatus, note }]);

  function getButtonProps(groupStatus) {
    const hasNote = STATUSES_WITH_NOTE.includes(groupStatus);
    return {
      label: GROUP_STATUS_LABELS[groupStatus],
      disabled: isLocked || (groupStatus === currentStatus && !hasNote),
      onPress: () => (hasNote ? setNoteStatus(groupStatus) : recordStatus(groupStatus)),
    };
  }

  return (
    <>
      <IconLine
        icon="megaphone-outline"
        tone={statusStyle.tone}
        text={joinDetails([`Status: ${statusStyle.label}`, groupNote])}
      />
      <PillButton size="large" {...getButtonProps(suggestedStatus)} />
      <Row gap="smallGap" wraps>
        {GROUP_STATUSES.filter((status) => status !== suggestedStatus).map((status) => (
          <SecondaryAction
            key={status}
            size="small"
            variant={status === 'cancelled' ? 'danger' : 'secondary'}
            style={styles.button}
            {...getButtonProps(status)}
          />
        ))}
      </Row>
      {children}
      {Boolean(noteStatus) && (
        <GroupNoteSheet
          groupStatus={noteStatus}
          onSubmit={(note) => recordStatus(noteStatus, note)}
          onClose={() => setNoteStatus(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexBasis: '45%' },
});
