import { StyleSheet } from 'react-native';
import AppText from '../display/AppText';
import Column from './Column';
import Row from './Row';

/** Content under an uppercase label. `action` is an element at the label's right, such as a TextButton. */
export default function Section({ title, action, children }) {
  return (
    <Column gap={action ? 'none' : 'gap'} style={!action && styles.spaced}>
      <Row isSpread>
        <AppText variant="overline" tone="neutral" accessibilityRole="header" style={styles.title}>
          {title}
        </AppText>
        {action}
      </Row>
      {Boolean(children) && <Column>{children}</Column>}
    </Column>
  );
}

const styles = StyleSheet.create({
  spaced: { paddingTop: 10 },
  title: { flexShrink: 1 },
});
