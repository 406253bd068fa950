import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import AppText from '../../../components/display/AppText';
import ScrollContent from '../../../components/layout/ScrollContent';
import ModalSheet from '../../../components/sheets/ModalSheet';
import { colors, radii } from '../../../styles/tokens';
import InviteCodeText from './InviteCodeText';

const QR_CODE_SIZE = 203;
// Scanners need a light margin of four modules.
const QUIET_ZONE_SIZE = 28;

export default function InviteQrSheet({ inviteCode, inviteUrl, onClose }) {
  return (
    <ModalSheet title="Scan to link" onClose={onClose}>
      <ScrollContent>
        <View
          accessible
          accessibilityRole="image"
          accessibilityLabel="Invite QR code"
          style={styles.frame}
        >
          <QRCode
            value={inviteUrl}
            size={QR_CODE_SIZE}
            color={colors.background}
            backgroundColor={colors.foreground}
          />
        </View>
        <InviteCodeText inviteCode={inviteCode} />
        <AppText tone="neutral" isCentered>
          On a phone that has Ridebell, the camera opens the app with this code filled in.
        </AppText>
      </ScrollContent>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    padding: QUIET_ZONE_SIZE,
    borderRadius: radii.card,
    backgroundColor: colors.foreground,
  },
});
