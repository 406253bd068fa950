import { formatList, groupBy, LINKED_ROLES, listDistinct } from '@ridebell/domain';
import OptionRow from '../../components/controls/OptionRow';
import IconTile from '../../components/display/IconTile';
import ListRow from '../../components/display/ListRow';
import Card from '../../components/layout/Card';
import Section from '../../components/layout/Section';
import { useSession } from '../../context/SessionProvider';
import { useSwitchMembership } from '../../hooks/useAccount';
import { ROLE_STYLES } from '../../utils/roleStyles';
import { joinDetails } from '../../utils/text';

// The guardian's screens combine all providers, so those memberships are one choice.
function groupMemberships(memberships) {
  const activeMemberships = memberships.filter(({ status }) => status === 'active');
  const getGroupKey = ({ id, role }) => (LINKED_ROLES.includes(role) ? 'linked' : id);
  return [...groupBy(activeMemberships, getGroupKey).values()];
}

function getRowProps(group) {
  const { icon, tone } = ROLE_STYLES[group[0].role];
  return {
    leading: <IconTile icon={icon} tone={tone} />,
    title: formatList(listDistinct(group.map(({ organization }) => organization.name))),
    subtitle: joinDetails(listDistinct(group.map(({ role }) => ROLE_STYLES[role].label))),
  };
}

export default function MembershipSection() {
  const { membership, memberships } = useSession();
  const switchMembership = useSwitchMembership();
  const groups = groupMemberships(memberships);

  if (groups.length === 1) {
    return (
      <Section title="Your role">
        <Card>
          <ListRow {...getRowProps(groups[0])} />
        </Card>
      </Section>
    );
  }
  return (
    <Section title="Switch role">
      <Card>
        {groups.map((group) => (
          <OptionRow
            key={group[0].id}
            {...getRowProps(group)}
            isSelected={group.includes(membership)}
            onPress={() => switchMembership(group[0].id)}
          />
        ))}
      </Card>
    </Section>
  );
}
