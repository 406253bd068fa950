import {
  formatLongDate,
  formatRelativeDate,
  getLocalDate,
  groupBy,
  isEndedManifest,
} from '@ridebell/domain';
import PushPermissionCard from '../../components/alerts/PushPermissionCard';
import TimeZoneNotice from '../../components/display/TimeZoneNotice';
import EmptyState from '../../components/feedback/EmptyState';
import QueryStatus from '../../components/feedback/QueryStatus';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import Section from '../../components/layout/Section';
import { useOrganization } from '../../context/SessionProvider';
import { useToday } from '../../hooks/useClock';
import { useAssignedManifests, useRuns } from '../../hooks/useDriverManifests';
import QueueStrip from './status/QueueStrip';
import RejectedEvents from './status/RejectedEvents';
import SharingStrip from './status/SharingStrip';
import ActiveManifestCard from './today/ActiveManifestCard';
import CompactManifestCard from './today/CompactManifestCard';
import ScheduledManifestCard from './today/ScheduledManifestCard';

function partitionManifests(manifests, today, timeZone) {
  const reachesToday = (instant) => Boolean(instant) && getLocalDate(instant, timeZone) >= today;
  const getSectionName = (manifest) => {
    if (manifest.isActive) return 'active';
    if (manifest.date > today) return 'upcoming';
    if (!reachesToday(manifest.lastStopAt) && !reachesToday(manifest.endedAt)) return 'past';
    return isEndedManifest(manifest) ? 'ended' : 'scheduled';
  };
  const sections = Object.fromEntries(groupBy(manifests, getSectionName));
  return { active: [], scheduled: [], ended: [], upcoming: [], ...sections };
}

function renderSection(title, manifests) {
  return (
    <Section key={title} title={title}>
      {manifests.map((manifest) => (
        <CompactManifestCard key={manifest.id} manifest={manifest} />
      ))}
    </Section>
  );
}

export default function TodayScreen() {
  const { timeZone } = useOrganization();
  const today = useToday(timeZone);
  const runs = useRuns();
  const { query, manifests } = useAssignedManifests(today);
  const { active, scheduled, ended, upcoming } = partitionManifests(manifests, today, timeZone);
  const { error, refetch } = query;
  const data = manifests.length > 0 ? manifests : query.data;
  const isEmpty = Boolean(data) && active.length + scheduled.length + ended.length === 0;

  const strips = (
    <>
      <QueueStrip />
      <SharingStrip />
    </>
  );
  return (
    <Screen title="Today" overline={formatLongDate(today)} strip={strips}>
      <ScrollContent onRefresh={refetch}>
        <QueryStatus query={{ data, error, refetch }} />
        <TimeZoneNotice timeZone={timeZone} />
        {runs.map((run) => (
          <RejectedEvents key={run.id} run={run} />
        ))}
        {isEmpty && (
          <EmptyState
            icon="cafe-outline"
            title="No trips scheduled today"
            message="When dispatch assigns you a trip, it appears here and you get an alert."
          />
        )}
        {active.map((manifest) => (
          <ActiveManifestCard key={manifest.id} manifest={manifest} />
        ))}
        {scheduled.map((manifest, index) => (
          <ScheduledManifestCard
            key={manifest.id}
            manifest={manifest}
            isNext={index === 0 && active.length === 0}
          />
        ))}
        <PushPermissionCard />
        {ended.length > 0 && renderSection('Finished', ended)}
        {[...groupBy(upcoming, (manifest) => manifest.date)].map(([date, dateManifests]) =>
          renderSection(formatRelativeDate(date, today), dateManifests),
        )}
      </ScrollContent>
    </Screen>
  );
}
