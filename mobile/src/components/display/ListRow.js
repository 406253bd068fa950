import { StyleSheet, View } from 'react-native';
import { spacing, touchTargets } from '../../styles/tokens';
import SpringPressable from '../controls/SpringPressable';
import AppText from './AppText';
import Icon from './Icon';

/** A title and subtitle between `leading` and `trailing` elements. With `onPress`, `trailing` defaults to a chevron. */
export default function ListRow({
  leading,
  title,
  titleTone,
  subtitle,
  subtitleLineCount = 3,
  onPress,
  trailing = onPress && <Icon name="chevron-forward" tone="neutral" size={18} />,
  style,
  ...pressableProps
}) {
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant="subtitle" tone={titleTone} numberOfLines={2}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" tone="neutral" numberOfLines={subtitleLineCount}>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <SpringPressable
      accessibilityLabel={title}
      accessibilityHint={subtitle || undefined}
      onPress={onPress}
      style={[styles.row, style]}
      {...pressableProps}
    >
      {content}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    minHeight: touchTargets.standard,
  },
  text: { flex: 1 },
});
