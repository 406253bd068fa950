import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../styles/tokens';
import IconButton from '../controls/IconButton';
import AppText from '../display/AppText';
import Row from './Row';

// A longer title is set smaller, so that it fits beside the header's buttons.
const MAX_LARGE_TITLE_LENGTH = 16;

export default function ScreenHeader({ title, overline, actions, hasBackButton }) {
  const navigation = useNavigation();
  return (
    <Row gap="smallGap" style={styles.header}>
      {hasBackButton && (
        <IconButton
          icon="arrow-back"
          label="Back"
          isPlain
          onPress={navigation.goBack}
          style={styles.backButton}
        />
      )}
      <View style={styles.titles}>
        {Boolean(overline) && (
          <AppText variant="overline" tone="neutral" numberOfLines={1}>
            {overline}
          </AppText>
        )}
        <AppText
          variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
          accessibilityRole="header"
          numberOfLines={2}
          maxFontSizeMultiplier={1.2}
        >
          {title}
        </AppText>
      </View>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 68,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.smallGap,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  backButton: { marginLeft: -10, marginRight: -6 },
  titles: { flex: 1 },
});
