import IconButton from '../../../components/controls/IconButton';
import AppText from '../../../components/display/AppText';
import Avatar from '../../../components/display/Avatar';
import Column from '../../../components/layout/Column';
import Row from '../../../components/layout/Row';
import { useExternalApps } from '../../../hooks/useExternalApps';
import { joinDetails } from '../../../utils/text';

/** A user's name, email and phone, none of them truncated. `children` follow the call button. */
export default function ContactRow({ user: { displayName, email, phone }, note, children }) {
  const { callPhone } = useExternalApps();
  const details = [email, joinDetails([note, phone])].filter(Boolean);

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
          <IconButton
            icon="call-outline"
            label={`Call ${displayName}`}
            onPress={() => callPhone(phone)}
          />
        )}
        {children}
      </Row>
    </Row>
  );
}
