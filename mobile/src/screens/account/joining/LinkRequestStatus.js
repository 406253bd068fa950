import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import PushPermissionCard from '../../../components/alerts/PushPermissionCard';
import PillButton from '../../../components/controls/PillButton';
import AppText from '../../../components/display/AppText';
import IconTile from '../../../components/display/IconTile';
import Column from '../../../components/layout/Column';
import ScrollContent from '../../../components/layout/ScrollContent';
import { useSession } from '../../../context/SessionProvider';
import { spacing } from '../../../styles/tokens';
import OwnLinkRequestCard from './OwnLinkRequestCard';
import { summarizeLinkRequests } from './summarizeLinkRequests';

/** The content of Waiting. `inviteCode` fills in the next request, and `onWithdraw(id)` precedes a withdrawal. */
export default function LinkRequestStatus({ inviteCode, onWithdraw }) {
  const navigation = useNavigation();
  const { linkRequests, refetchAccount } = useSession();
  const { icon, tone, title, message, actionLabel, actionVariant } =
    summarizeLinkRequests(linkRequests);

  return (
    <ScrollContent onRefresh={refetchAccount}>
      <Column style={styles.summary}>
        <IconTile icon={icon} tone={tone} size={72} />
        <AppText
          variant="title"
          isCentered
          accessibilityRole="header"
          accessibilityLiveRegion="polite"
        >
          {title}
        </AppText>
        <AppText tone="neutral" isCentered>
          {message}
        </AppText>
      </Column>
      {linkRequests.map((request) => (
        <OwnLinkRequestCard key={request.id} request={request} onWithdraw={onWithdraw} />
      ))}
      <PushPermissionCard />
      <PillButton
        label={actionLabel}
        icon="person-add-outline"
        variant={actionVariant}
        onPress={() => navigation.navigate('LinkOrganization', { inviteCode })}
      />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', padding: spacing.card },
});
