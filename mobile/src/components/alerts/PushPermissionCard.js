import { useSession } from '../../context/SessionProvider';
import { useExternalApps } from '../../hooks/useExternalApps';
import { usePushRegistration } from '../../hooks/usePushRegistration';
import { useStoredValue } from '../../hooks/useStoredValue';
import { ignoreError } from '../../utils/promises';
import PillButton from '../controls/PillButton';
import IconTile from '../display/IconTile';
import ListRow from '../display/ListRow';
import Card from '../layout/Card';
import Row from '../layout/Row';

const DISPATCH_EXPLANATION = 'Hear about late starts, delays and no-shows while the app is closed.';
const WAITING_EXPLANATION = 'Know as soon as your provider answers.';

const EXPLANATIONS_BY_ROLE = {
  admin: DISPATCH_EXPLANATION,
  dispatcher: DISPATCH_EXPLANATION,
  driver: 'Hear about cancelled pickups and messages from dispatch.',
  guardian: 'Know when the vehicle is near, and when your rider gets on and off.',
  rider: 'Know when your vehicle is near or running late.',
};

/** Explains notifications before the system asks, and offers Settings after a denial. */
export default function PushPermissionCard({ isDismissible = true }) {
  const { openSettings } = useExternalApps();
  const { user, membership } = useSession();
  const { permission, requestPermission } = usePushRegistration();
  const [dismissal, storeDismissal] = useStoredValue(`ridebell.pushCardDismissed.${user.id}`);

  if (!permission || permission.isGranted || (isDismissible && dismissal !== null)) return null;

  const { canAskAgain } = permission;
  return (
    <Card>
      <ListRow
        leading={<IconTile icon={canAskAgain ? 'notifications' : 'notifications-off'} />}
        title={canAskAgain ? 'Get alerts on this phone' : 'Notifications are off'}
        subtitle={membership ? EXPLANATIONS_BY_ROLE[membership.role] : WAITING_EXPLANATION}
      />
      <Row gap="smallGap">
        <PillButton
          label={canAskAgain ? 'Turn on notifications' : 'Open Settings'}
          size="small"
          fillsRow
          onPress={canAskAgain ? () => requestPermission().catch(openSettings) : openSettings}
        />
        {isDismissible && (
          <PillButton
            label="Later"
            variant="secondary"
            size="small"
            // After a failed write, the card stays hidden until the next launch.
            onPress={() => storeDismissal('true').catch(ignoreError)}
          />
        )}
      </Row>
    </Card>
  );
}
