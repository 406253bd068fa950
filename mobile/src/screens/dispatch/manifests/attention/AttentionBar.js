import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Icon from '../../../../components/display/Icon';
import IconTile from '../../../../components/display/IconTile';
import ListRow from '../../../../components/display/ListRow';
import StatusChip from '../../../../components/display/StatusChip';
import { useOrganization } from '../../../../context/SessionProvider';
import { useAttentionItems } from '../../../../hooks/useAttentionItems';
import { colors, radii, spacing } from '../../../../styles/tokens';
import AttentionSheet from './AttentionSheet';
import { describeAttentionItem } from './attentionText';

/** Stays at the bottom of the tab, on every date, for as long as something needs a decision. */
export default function AttentionBar() {
  const organization = useOrganization();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { data, isLoadingError, refetch } = useAttentionItems();
  const items = data?.items ?? [];
  if (isLoadingError) {
    return (
      <View style={styles.bar}>
        <ListRow
          leading={<IconTile icon="warning" tone="neutral" size={36} />}
          title="Needs attention"
          subtitle="Couldn't be checked. Tap to try again."
          trailing={<Icon name="refresh" tone="accent" size={18} />}
          onPress={() => refetch()}
        />
      </View>
    );
  }
  if (items.length === 0) return null;
  const { title, tone = 'accent' } = describeAttentionItem(items[0], organization);

  return (
    <View style={styles.bar}>
      <ListRow
        leading={<IconTile icon="warning" tone={tone} size={36} />}
        title="Needs attention"
        subtitle={title}
        subtitleLineCount={2}
        aria-valuetext={String(items.length)}
        trailing={
          <>
            <StatusChip label={String(items.length)} tone={tone} />
            <Icon name="chevron-up" tone="neutral" size={18} />
          </>
        }
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <AttentionSheet items={items} onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: spacing.screen,
    paddingVertical: 6,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.sheetBackground,
  },
});
