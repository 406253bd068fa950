import { useState } from 'react';
import IconButton from '../../../components/controls/IconButton';
import RecordPickerSheet from '../../../components/records/RecordPickerSheet';
import ActionSheet from '../../../components/sheets/ActionSheet';
import { useIsAdmin } from '../../../hooks/useIsAdmin';
import ContactRow from './ContactRow';
import { useLinkActions } from './useLinkActions';

/** A guardian of `rider`, or without a `guardianLinkId` the rider's own account. */
export default function LinkedUserRow({ rider, user, guardianLinkId }) {
  const isAdmin = useIsAdmin();
  const { linkGuardian, revokeLink } = useLinkActions();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  const actions = [
    guardianLinkId && {
      label: 'Add a sibling',
      description: 'Link this guardian to another rider',
      icon: 'people',
      onPress: () => setOpenSheet('sibling'),
    },
    {
      label: 'Remove link',
      description: `End their access to ${rider.name}`,
      icon: 'unlink',
      tone: 'danger',
      onPress: () => revokeLink({ user, guardianLinkId }, rider),
    },
  ];

  return (
    <>
      <ContactRow user={user} note={guardianLinkId ? 'Guardian' : "Rider's own account"}>
        {isAdmin && (
          <IconButton
            icon="ellipsis-vertical"
            label={`Manage ${user.displayName}`}
            tone="neutral"
            isPlain
            onPress={() => setOpenSheet('menu')}
          />
        )}
      </ContactRow>
      {openSheet === 'menu' && (
        <ActionSheet
          title={user.displayName}
          subtitle={user.email}
          actions={actions}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'sibling' && (
        <RecordPickerSheet
          recordType="rider"
          title="Add a sibling"
          subtitle={`Choose another rider for ${user.displayName}`}
          onChange={(sibling) => linkGuardian(user, sibling)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
