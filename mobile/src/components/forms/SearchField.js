import { LIMITS } from '@ridebell/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { colors, fontFamilies, MAX_FONT_SCALE, spacing, touchTargets } from '../../styles/tokens';
import IconButton from '../controls/IconButton';
import Icon from '../display/Icon';
import Row from '../layout/Row';

/** Calls `onSearch(text)` when typing pauses. Change its `key` to clear it. */
export default function SearchField({ label, autoFocus, onSearch }) {
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());
  const reportSearch = useEffectEvent(onSearch);

  useEffect(() => {
    reportSearch(searchText);
  }, [searchText]);

  return (
    <Row gap="smallGap" style={styles.field}>
      <Icon name="search" tone="neutral" size={18} />
      <TextInput
        accessibilityLabel={label}
        placeholder={label}
        value={text}
        onChangeText={setText}
        maxLength={LIMITS.nameLength}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        keyboardAppearance="dark"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.foregroundSubtle}
        selectionColor={colors.accent}
        style={styles.input}
      />
      {text !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          tone="neutral"
          isPlain
          onPress={() => setText('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { paddingLeft: spacing.gap, borderRadius: 14, backgroundColor: colors.controlBackground },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: touchTargets.standard,
    fontFamily: fontFamilies.medium,
    fontSize: 15,
    color: colors.foreground,
  },
});
