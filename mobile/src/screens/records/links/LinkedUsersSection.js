import { useState } from 'react';
import TextButton from '../../../components/controls/TextButton';
import IconTile from '../../../components/display/IconTile';
import ListRow from '../../../components/display/ListRow';
import QueryContent from '../../../components/feedback/QueryContent';
import Card from '../../../components/layout/Card';
import Section from '../../../components/layout/Section';
import { useIsAdmin } from '../../../hooks/useIsAdmin';
import { useRiderLinks } from '../../../hooks/useRiderLinks';
import GuardianPickerSheet from './GuardianPickerSheet';
import LinkedUserRow from './LinkedUserRow';
import { useLinkActions } from './useLinkActions';

/** A rider's guardians and own account. Only an admin can change them. */
export default function LinkedUsersSection({ rider }) {
  const isAdmin = useIsAdmin();
  const query = useRiderLinks(rider.id);
  const { linkGuardian } = useLinkActions();
  const [isChoosingGuardian, setIsChoosingGuardian] = useState(false);

  const linkButton = (
    <TextButton label="Link guardian" icon="add" onPress={() => setIsChoosingGuardian(true)} />
  );

  return (
    <Section title="Who is linked" action={isAdmin && linkButton}>
      <QueryContent query={query}>
        {({ items: guardianLinks, riderUser }) => (
          <Card>
            {riderUser && <LinkedUserRow rider={rider} user={riderUser} />}
            {guardianLinks.map(({ id, user }) => (
              <LinkedUserRow key={id} rider={rider} user={user} guardianLinkId={id} />
            ))}
            {!riderUser && guardianLinks.length === 0 && (
              <ListRow
                leading={<IconTile icon="notifications-off" tone="neutral" />}
                title="Nobody gets alerts"
                subtitle="A guardian asks for a link with your invite code."
              />
            )}
          </Card>
        )}
      </QueryContent>
      {isChoosingGuardian && (
        <GuardianPickerSheet
          rider={rider}
          onChoose={(user) => linkGuardian(user, rider)}
          onClose={() => setIsChoosingGuardian(false)}
        />
      )}
    </Section>
  );
}
