import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/tokens';
import AppText from '../display/AppText';
import IconTile from '../display/IconTile';
import Row from '../layout/Row';

/** Says what a form is for, above its first field. */
export default function FormIntro({ icon, children }) {
  return (
    <Row style={styles.intro}>
      <IconTile icon={icon} size={48} />
      <AppText tone="neutral" style={styles.text}>
        {children}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  intro: { paddingTop: spacing.tinyGap, paddingBottom: spacing.smallGap },
  text: { flex: 1, minWidth: 0 },
});
