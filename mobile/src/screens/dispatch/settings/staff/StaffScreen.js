import { useState } from 'react';
import PillButton from '../../../../components/controls/PillButton';
import EmptyState from '../../../../components/feedback/EmptyState';
import ErrorBanner from '../../../../components/feedback/ErrorBanner';
import SearchField from '../../../../components/forms/SearchField';
import Screen from '../../../../components/layout/Screen';
import Section from '../../../../components/layout/Section';
import QueryList from '../../../../components/lists/QueryList';
import { useInvitations, useStaffMembers } from '../../../../hooks/useStaff';
import InvitationCard from './InvitationCard';
import InvitationSheet from './InvitationSheet';
import MemberCard from './MemberCard';
import MemberSheet from './MemberSheet';

function createSectionRows(title, type, items) {
  if (items.length === 0) return [];
  return [{ id: title, type: 'heading', title }, ...items.map((item) => ({ ...item, type }))];
}

export default function StaffScreen({ navigation }) {
  const [search, setSearch] = useState('');
  const [selectedRow, setSelectedRow] = useState(null);
  const memberQuery = useStaffMembers(search);
  const invitationQuery = useInvitations();
  const invitations = (invitationQuery.data?.items ?? []).filter(({ email }) =>
    email.includes(search.toLowerCase()),
  );
  const refetchStaff = () => Promise.all([memberQuery.refetch(), invitationQuery.refetch()]);
  const closeSheet = () => setSelectedRow(null);

  function renderRow(row) {
    if (row.type === 'heading') return <Section title={row.title} />;
    if (row.type === 'member')
      return <MemberCard member={row} onPress={() => setSelectedRow(row)} />;
    return <InvitationCard invitation={row} onPress={() => setSelectedRow(row)} />;
  }

  return (
    <Screen
      title="Staff"
      footer={
        <PillButton
          label="Invite staff"
          icon="person-add"
          onPress={() => navigation.navigate('InviteStaff')}
        />
      }
    >
      <QueryList
        query={{ ...memberQuery, refetch: refetchStaff }}
        items={[
          ...createSectionRows('Invited', 'invitation', invitations),
          ...createSectionRows('Team', 'member', memberQuery.data?.items ?? []),
        ]}
        getItemType={(row) => row.type}
        renderRow={renderRow}
        gap="smallGap"
        header={
          <>
            <SearchField label="Search staff" onSearch={setSearch} />
            {!memberQuery.error && (
              <ErrorBanner error={invitationQuery.error} onRetry={refetchStaff} />
            )}
          </>
        }
        emptyState={
          <EmptyState icon="people" tone="neutral" title={`Nobody matches “${search}”`} />
        }
      />
      {selectedRow?.type === 'member' && <MemberSheet member={selectedRow} onClose={closeSheet} />}
      {selectedRow?.type === 'invitation' && (
        <InvitationSheet invitation={selectedRow} onClose={closeSheet} />
      )}
    </Screen>
  );
}
