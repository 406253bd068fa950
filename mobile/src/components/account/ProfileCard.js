import { useSession } from '../../context/SessionProvider';
import { joinDetails } from '../../utils/text';
import AppText from '../display/AppText';
import Avatar from '../display/Avatar';
import Icon from '../display/Icon';
import Card from '../layout/Card';
import Column from '../layout/Column';
import Row from '../layout/Row';

/** The user's name and contact details, as a button named `label`. */
export default function ProfileCard({ label, icon, onPress }) {
  const { displayName, email, phone } = useSession().user;
  return (
    <Card
      accessibilityLabel={label}
      aria-valuetext={joinDetails([displayName, email, phone])}
      onPress={onPress}
    >
      <Row>
        <Avatar name={displayName} size={56} />
        <Column gap="none" fills>
          <AppText variant="heading" numberOfLines={2}>
            {displayName}
          </AppText>
          {[email, phone].filter(Boolean).map((detail) => (
            <AppText
              key={detail}
              variant="caption"
              tone="neutral"
              numberOfLines={1}
              ellipsizeMode="middle"
            >
              {detail}
            </AppText>
          ))}
        </Column>
        <Icon name={icon} tone="neutral" />
      </Row>
    </Card>
  );
}
