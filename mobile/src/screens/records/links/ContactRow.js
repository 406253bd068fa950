import IconButton from '../../../components/controls/IconButton';
import AppText from '../../../components/display/AppText';
import Avatar from '../../../components/display/Avatar';
import Column from '../../../components/layout/Column';
import Row from '../../../components/layout/Row';
import { useServices } from '../../../context/ServicesProvider';
import { useToast } from '../../../context/ToastProvider';
import { joinDetails } from '../../../utils/text';

/** A user's name, email and phone, none of them truncated. `children` follow the call button. */
export default function ContactRow({ user: { displayName, email, phone }, note, children }) {
  const { links } = useServices().adapters;
  const showToast = useToast();
  const details = [email, joinDetails([note, phone])].filter(Boolean);

  function callUser() {
    links.callPhone(phone).catch(() => showToast("This device can't call", { tone: 'danger' }));
  }

  return (
    <Row>
      <Avatar name={displayName || email} tone="info" />
      <Column gap="none" fills>
        <AppText variant="subtitle">{displayName}</AppText>
        {details.map((detail) => (
          <AppText key={detail} variant="caption" tone="neutral">
            {detail}
          </AppText>
        ))}
      </Column>
      <Row gap="none">
        {Boolean(phone) && (
          <IconButton icon="call-outline" label={`Call ${displayName}`} onPress={callUser} />
        )}
        {children}
      </Row>
    </Row>
  );
}
