import { StyleSheet, View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import { spacing } from '../../styles/tokens';
import IconButton from '../controls/IconButton';
import AppText from '../display/AppText';
import Row from '../layout/Row';
import SheetHandle from './SheetHandle';

const MAX_LARGE_TITLE_LENGTH = 20;

/** A modal sheet's title. Its close button and a downward swipe both call `onClose`. */
export default function SheetHeader({ title, subtitle, onClose }) {
  const swipeDown = Gesture.Fling()
    .direction(Directions.DOWN)
    .runOnJS(true)
    .onStart(() => onClose());
  return (
    <GestureDetector gesture={swipeDown}>
      <View collapsable={false}>
        <SheetHandle />
        <Row style={styles.header}>
          <View style={styles.titles}>
            <AppText
              variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
              accessibilityRole="header"
              numberOfLines={2}
            >
              {title}
            </AppText>
            {Boolean(subtitle) && (
              <AppText variant="caption" tone="neutral" numberOfLines={3}>
                {subtitle}
              </AppText>
            )}
          </View>
          <IconButton icon="close" label="Close" tone="neutral" isPlain onPress={onClose} />
        </Row>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: spacing.screen, paddingRight: 10, paddingBottom: spacing.tinyGap },
  titles: { flex: 1 },
});
