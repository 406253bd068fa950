import { isUnstartedManifest, listCapacityErrors } from '@ridebell/domain';
import { useMemo } from 'react';
import TimeZoneNotice from '../../../../components/display/TimeZoneNotice';
import Banner from '../../../../components/feedback/Banner';
import { useOrganization } from '../../../../context/SessionProvider';
import { useBoardEntries } from '../../../../hooks/useBoardEntries';
import Assignment from './Assignment';
import ProblemBanner from './ProblemBanner';
import QuickActions from './QuickActions';
import SummaryCard from './SummaryCard';
import WarningBanner from './WarningBanner';

/** What is wrong with a manifest, its progress, its assignment and its most used actions. */
export default function Overview({ manifest, commands }) {
  const { timeZone } = useOrganization();
  const manifests = useMemo(() => [manifest], [manifest]);
  const [entry] = useBoardEntries(manifests, manifest.id);
  const capacityErrors = isUnstartedManifest(manifest) ? listCapacityErrors(manifest) : [];
  const reassignResource = (resourceType) => commands.openSheet('reassign', { resourceType });
  return (
    <>
      {entry.problems.map((problem) => (
        <ProblemBanner key={problem} problem={problem} manifest={manifest} commands={commands} />
      ))}
      {capacityErrors.map(({ code, message }) => (
        <Banner
          key={code}
          title={message}
          action={{ label: 'Change vehicle', onPress: () => reassignResource('vehicle') }}
        />
      ))}
      <WarningBanner manifest={manifest} />
      <SummaryCard entry={entry} />
      <Assignment manifest={manifest} onReassign={reassignResource} />
      <QuickActions manifest={manifest} commands={commands} />
      <TimeZoneNotice timeZone={timeZone} />
    </>
  );
}
