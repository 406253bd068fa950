import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/tokens';
import SearchField from '../forms/SearchField';
import Column from '../layout/Column';
import ModalSheet from './ModalSheet';

/** A tall sheet with a search field, and optional `filters`, above a list. */
export default function SearchSheet({ searchLabel, onSearch, filters, children, ...sheetProps }) {
  return (
    <ModalSheet isTall {...sheetProps}>
      <Column gap="tinyGap" hasScreenPadding style={styles.search}>
        <SearchField label={searchLabel} onSearch={onSearch} />
        {filters}
      </Column>
      <Column fills>{children}</Column>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingTop: spacing.smallGap },
});
