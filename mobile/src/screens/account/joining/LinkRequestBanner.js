import { useNavigation } from '@react-navigation/native';
import Banner from '../../../components/feedback/Banner';
import { useSession } from '../../../context/SessionProvider';
import { summarizeLinkRequests } from './summarizeLinkRequests';

/** Leads to Waiting while the user has a pending or declined link request. */
export default function LinkRequestBanner() {
  const navigation = useNavigation();
  const { linkRequests } = useSession();
  if (linkRequests.length === 0) return null;
  const { icon, tone, title } = summarizeLinkRequests(linkRequests);
  return (
    <Banner
      icon={icon}
      tone={tone}
      title={title}
      action={{ label: 'View', onPress: () => navigation.navigate('Waiting') }}
    />
  );
}
