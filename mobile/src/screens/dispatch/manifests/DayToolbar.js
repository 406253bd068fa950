import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import IconButton from '../../../components/controls/IconButton';
import UnderlineTabs from '../../../components/controls/UnderlineTabs';
import TimeZoneNotice from '../../../components/display/TimeZoneNotice';
import Banner from '../../../components/feedback/Banner';
import SearchField from '../../../components/forms/SearchField';
import Column from '../../../components/layout/Column';
import Row from '../../../components/layout/Row';
import { useOrganization } from '../../../context/SessionProvider';
import { spacing } from '../../../styles/tokens';

const VIEWS = [
  { value: 'list', label: 'List' },
  { value: 'driver', label: 'By driver' },
  { value: 'vehicle', label: 'By vehicle' },
];

/** The view tabs, the search that they share, and the notices of the date. */
export default function DayToolbar({ view, closure, onViewChange, onSearch }) {
  const navigation = useNavigation();
  const { timeZone } = useOrganization();
  const [isSearchOpen, setIsSearchOpen] = useState(false);

  function toggleSearch() {
    setIsSearchOpen(!isSearchOpen);
    onSearch('');
  }

  return (
    <Column gap="smallGap">
      <Row gap="none">
        <Column fills>
          <UnderlineTabs options={VIEWS} value={view} onChange={onViewChange} />
        </Column>
        <IconButton
          isPlain
          icon="search-outline"
          label={isSearchOpen ? 'Close search' : 'Search'}
          tone={isSearchOpen ? 'accent' : 'neutral'}
          style={styles.searchButton}
          onPress={toggleSearch}
        />
      </Row>
      {isSearchOpen && (
        <SearchField autoFocus label="Trip, driver or vehicle" onSearch={onSearch} />
      )}
      {Boolean(closure) && (
        <Banner
          icon="snow"
          title="Closed on this date"
          message={closure.note}
          action={{ label: 'Manage', onPress: () => navigation.navigate('Closures') }}
        />
      )}
      <TimeZoneNotice timeZone={timeZone} />
    </Column>
  );
}

const styles = StyleSheet.create({
  searchButton: { marginRight: -spacing.smallGap },
});
