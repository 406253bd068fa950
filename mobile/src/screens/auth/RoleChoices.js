import { useNavigation } from '@react-navigation/native';
import AppText from '../../components/display/AppText';
import Icon from '../../components/display/Icon';
import IconTile from '../../components/display/IconTile';
import ListRow from '../../components/display/ListRow';
import Card from '../../components/layout/Card';
import ScrollContent from '../../components/layout/ScrollContent';
import Section from '../../components/layout/Section';

const CHOICES = [
  {
    routeName: 'LinkOrganization',
    icon: 'people',
    tone: 'accent',
    title: 'Guardian/Rider',
    description: "Follow a ride and get alerts, with your provider's invite code",
  },
  {
    routeName: 'CreateOrganization',
    icon: 'business',
    tone: 'info',
    title: 'Organization',
    description: 'Set up your transport company or school',
  },
  {
    routeName: 'AcceptInvitation',
    icon: 'bus',
    tone: 'success',
    title: 'I have a staff invitation',
    description: 'Join your team as a driver, dispatcher or admin',
  },
];

export default function RoleChoices() {
  const navigation = useNavigation();
  return (
    <ScrollContent>
      <Section title="How will you use Ridebell?">
        {CHOICES.map(({ routeName, icon, tone, title, description }) => (
          <Card
            key={routeName}
            accessibilityLabel={title}
            accessibilityHint={description}
            onPress={() => navigation.navigate(routeName)}
          >
            <ListRow
              leading={<IconTile icon={icon} tone={tone} size={64} />}
              title={title}
              subtitle={description}
              trailing={<Icon name="chevron-forward" tone="neutral" size={18} />}
            />
          </Card>
        ))}
      </Section>
      <AppText variant="caption" tone="neutral" isCentered>
        You can add another role later, in Account.
      </AppText>
    </ScrollContent>
  );
}
