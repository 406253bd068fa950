import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import Column from '../../../components/layout/Column';
import Screen from '../../../components/layout/Screen';
import { useOrganization } from '../../../context/SessionProvider';
import { useToday } from '../../../hooks/useClock';
import { useClosures } from '../../../hooks/useClosures';
import { useIsKeyboardVisible } from '../../../hooks/useIsKeyboardVisible';
import { useDayManifests } from '../../../hooks/useManifests';
import AttentionBar from './attention/AttentionBar';
import DayToolbar from './DayToolbar';
import DayList from './list/DayList';
import PlanningActions from './PlanningActions';
import SelectionFooter from './selection/SelectionFooter';
import SelectionHeaderActions from './selection/SelectionHeaderActions';
import { useManifestSelection } from './selection/useManifestSelection';
import DayTimeline from './timeline/DayTimeline';
import WeekStrip from './week/WeekStrip';

/** The route's optional `date` is the date shown. Without it, the screen follows today past midnight. */
export default function ManifestsScreen({ navigation, route }) {
  const today = useToday(useOrganization().timeZone);
  const date = route.params?.date ?? today;
  const isFocused = useIsFocused();
  // On a small phone, the week strip and the keyboard leave no height for search results.
  const hasWeekStrip = !useIsKeyboardVisible();
  const [view, setView] = useState('list');
  const [search, setSearch] = useState('');
  const query = useDayManifests(date);
  const closures = useClosures().data?.items ?? [];
  const selection = useManifestSelection(date, query.data);
  const { isSelecting, selectedManifests } = selection;

  function changeDate(newDate) {
    selection.endSelection();
    navigation.setParams({ date: newDate === today ? undefined : newDate });
  }

  const dayProps = { query, date, today, search, selection };
  return (
    <Screen
      title={isSelecting ? `${selectedManifests.length} selected` : 'Manifests'}
      actions={
        isSelecting ? (
          <SelectionHeaderActions selection={selection} search={search} />
        ) : (
          <PlanningActions date={date} />
        )
      }
      footer={isSelecting && isFocused && <SelectionFooter selection={selection} />}
    >
      <Column gap="none" hasScreenPadding>
        {hasWeekStrip && (
          <WeekStrip date={date} today={today} closures={closures} onChange={changeDate} />
        )}
        <DayToolbar
          view={view}
          closure={closures.find((closure) => closure.date === date)}
          onViewChange={setView}
          onSearch={setSearch}
        />
      </Column>
      <Column key={date} fills>
        {view === 'list' ? (
          <DayList {...dayProps} />
        ) : (
          <DayTimeline resourceType={view} {...dayProps} />
        )}
      </Column>
      {!isSelecting && search === '' && <AttentionBar />}
    </Screen>
  );
}
