import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/tokens';
import PillButton from '../controls/PillButton';
import AppText from '../display/AppText';
import IconTile from '../display/IconTile';
import Column from '../layout/Column';

/** An icon, one sentence, optional detail and the next action, `{ label, onPress }`. */
export default function EmptyState({ icon, tone = 'accent', title, message, action }) {
  return (
    <Column gap="card" style={styles.container}>
      <IconTile icon={icon} tone={tone} size={64} />
      <Column gap="tinyGap" style={styles.text}>
        <AppText variant="subtitle" isCentered>
          {title}
        </AppText>
        {Boolean(message) && (
          <AppText tone="neutral" isCentered>
            {message}
          </AppText>
        )}
      </Column>
      {Boolean(action) && <PillButton size="small" style={styles.action} {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.screen,
    paddingVertical: 32,
  },
  text: { maxWidth: 300 },
  action: { paddingHorizontal: 24 },
});
