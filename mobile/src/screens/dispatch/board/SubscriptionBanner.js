import { useNavigation } from '@react-navigation/native';
import Banner from '../../../components/feedback/Banner';
import { useOrganization } from '../../../context/SessionProvider';

const BANNERS = {
  past_due: {
    tone: 'accent',
    title: 'Your subscription is past due',
    message: "Linked guardians still get alerts, but new ones can't link.",
  },
  ended: {
    tone: 'danger',
    title: 'Your subscription has ended',
    message: "Guardians and riders get no alerts and can't track trips.",
  },
};

export default function SubscriptionBanner() {
  const navigation = useNavigation();
  const { subscriptionState } = useOrganization();
  return (
    <Banner
      {...BANNERS[subscriptionState]}
      action={{ label: 'Details', onPress: () => navigation.navigate('Settings') }}
    />
  );
}
