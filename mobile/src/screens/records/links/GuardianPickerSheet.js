import { useState } from 'react';
import Avatar from '../../../components/display/Avatar';
import ListRow from '../../../components/display/ListRow';
import EmptyState from '../../../components/feedback/EmptyState';
import QueryList from '../../../components/lists/QueryList';
import SearchSheet from '../../../components/sheets/SearchSheet';
import { useGuardianMembers } from '../../../hooks/useRiderLinks';
import { formatContact } from './linkTexts';

/** Picks the user of one of the organization's approved guardians. */
export default function GuardianPickerSheet({ rider, onChoose, onClose }) {
  const [search, setSearch] = useState('');
  const query = useGuardianMembers(search);

  function chooseUser(user) {
    onClose();
    onChoose(user);
  }

  return (
    <SearchSheet
      title="Link guardian"
      subtitle={`Choose an approved guardian for ${rider.name}`}
      searchLabel="Search guardians"
      onSearch={setSearch}
      onClose={onClose}
    >
      <QueryList
        query={query}
        emptyState={
          <EmptyState
            icon="people"
            tone="neutral"
            title={search ? `No guardian matches “${search}”` : 'No approved guardians yet'}
            message="A new guardian first asks for a link with your invite code."
          />
        }
        renderRow={({ user }) => (
          <ListRow
            leading={<Avatar name={user.displayName} tone="info" />}
            title={user.displayName}
            subtitle={formatContact(user)}
            trailing={null}
            onPress={() => chooseUser(user)}
          />
        )}
      />
    </SearchSheet>
  );
}
