import Avatar from '../../../../components/display/Avatar';
import ListRow from '../../../../components/display/ListRow';
import StatusChip from '../../../../components/display/StatusChip';
import Card from '../../../../components/layout/Card';
import { useSession } from '../../../../context/SessionProvider';
import { ROLE_STYLES } from '../../../../utils/roleStyles';

export default function MemberCard({ member, onPress }) {
  const { user } = useSession();
  const { displayName, email } = member.user;
  const { label, tone } = ROLE_STYLES[member.role];
  return (
    <Card accessibilityLabel={`${displayName}, ${label}`} aria-valuetext={email} onPress={onPress}>
      <ListRow
        leading={<Avatar name={displayName} tone={tone} />}
        title={member.userId === user.id ? `${displayName} (you)` : displayName}
        subtitle={email}
        subtitleLineCount={1}
        trailing={<StatusChip label={label} tone={tone} />}
      />
    </Card>
  );
}
