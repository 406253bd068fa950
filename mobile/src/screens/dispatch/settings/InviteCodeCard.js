import { useState } from 'react';
import IconButton from '../../../components/controls/IconButton';
import PillButton from '../../../components/controls/PillButton';
import TextButton from '../../../components/controls/TextButton';
import AppText from '../../../components/display/AppText';
import Card from '../../../components/layout/Card';
import Column from '../../../components/layout/Column';
import Row from '../../../components/layout/Row';
import Section from '../../../components/layout/Section';
import { useServices } from '../../../context/ServicesProvider';
import { useOrganization } from '../../../context/SessionProvider';
import { useRotateInviteCode } from '../../../hooks/useOrganizations';
import { useRunAction } from '../../../hooks/useRunAction';
import InviteCodeText from './InviteCodeText';
import InviteQrSheet from './InviteQrSheet';

const ROTATION_OPTIONS = {
  confirmation: {
    title: 'Replace the invite code?',
    message:
      'The current code and its QR code stop working, printed ones too. Linked families and waiting requests are kept.',
    confirmLabel: 'Replace code',
    cancelLabel: 'Keep this code',
    isDestructive: true,
  },
  successMessage: 'The invite code was replaced',
};

export default function InviteCodeCard() {
  const { adapters, inviteLinks } = useServices();
  const { name, inviteCode } = useOrganization();
  const rotation = useRotateInviteCode();
  const runAction = useRunAction();
  const [isQrSheetOpen, setIsQrSheetOpen] = useState(false);
  const inviteUrl = inviteLinks.createInviteUrl(inviteCode);
  const inviteText = `Follow your rides with ${name} in the Ridebell app. Choose "Guardian/Rider" and enter the invite code ${inviteCode}, or open ${inviteUrl}`;

  const copyCode = () =>
    runAction(() => adapters.device.copyText(inviteCode), { successMessage: 'Invite code copied' });
  const shareCode = () => runAction(() => adapters.device.shareText(inviteText));
  const rotateCode = () => runAction(rotation.mutateAsync, ROTATION_OPTIONS);

  return (
    <Section
      title="Invite code"
      action={
        <TextButton
          icon="refresh"
          label="New code"
          disabled={rotation.isPending}
          onPress={rotateCode}
        />
      }
    >
      <Card>
        <Column gap="none">
          <InviteCodeText inviteCode={inviteCode} />
          <AppText variant="caption" tone="neutral" isCentered>
            For guardians and riders. You approve each one.
          </AppText>
        </Column>
        <Row gap="smallGap">
          <PillButton
            label="Copy"
            icon="copy-outline"
            variant="secondary"
            size="small"
            fillsRow
            onPress={copyCode}
          />
          <PillButton
            label="Share"
            icon="share-outline"
            variant="secondary"
            size="small"
            fillsRow
            onPress={shareCode}
          />
          <IconButton
            icon="qr-code-outline"
            label="Show QR code"
            onPress={() => setIsQrSheetOpen(true)}
          />
        </Row>
      </Card>
      {isQrSheetOpen && (
        <InviteQrSheet
          inviteCode={inviteCode}
          inviteUrl={inviteUrl}
          onClose={() => setIsQrSheetOpen(false)}
        />
      )}
    </Section>
  );
}
