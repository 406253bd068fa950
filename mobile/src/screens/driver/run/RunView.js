import { useIsFocused } from '@react-navigation/native';
import { findNextStopGroup, formatManifestName, listStopGroups } from '@ridebell/domain';
import { useEffect, useMemo, useRef, useState } from 'react';
import StatusChip from '../../../components/display/StatusChip';
import Screen from '../../../components/layout/Screen';
import { useServices } from '../../../context/ServicesProvider';
import { useOrganization } from '../../../context/SessionProvider';
import { getManifestStatusStyle } from '../../../utils/statusStyles';
import QueueStrip from '../status/QueueStrip';
import { useRecordEvents } from '../useRecordEvents';
import OnboardButton from './OnboardButton';
import RunMap from './RunMap';
import RunPanel from './RunPanel';
import TurnList from './TurnList';

function useScreenAwake(isEnabled) {
  const { device } = useServices().adapters;
  const isFocused = useIsFocused();
  useEffect(
    () => (isEnabled && isFocused ? device.keepScreenAwake() : undefined),
    [device, isEnabled, isFocused],
  );
}

/** The map, the current stop with its actions, and the turn list of a run. */
export default function RunView({ run }) {
  const { manifest } = run;
  const organization = useOrganization();
  const recordEvents = useRecordEvents(manifest);
  const listRef = useRef(null);
  const [selectedGroupId, setSelectedGroupId] = useState(null);
  const stopGroups = useMemo(() => listStopGroups(manifest), [manifest]);
  const nextGroup = manifest.isActive ? findNextStopGroup(stopGroups) : undefined;
  const currentGroup = stopGroups.find(({ id }) => id === selectedGroupId) ?? nextGroup;
  const rejectedEventCount = run.rejectedEvents.length;

  useScreenAwake(manifest.isActive);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [currentGroup?.id, rejectedEventCount]);

  async function recordAndAdvance(eventFields) {
    const isRecorded = await recordEvents(eventFields);
    if (isRecorded) setSelectedGroupId(null);
    return isRecorded;
  }

  return (
    <Screen
      title={formatManifestName(manifest, organization)}
      actions={
        manifest.isActive || manifest.kind === 'group' ? (
          <OnboardButton manifest={manifest} onRecord={recordAndAdvance} />
        ) : (
          <StatusChip {...getManifestStatusStyle(manifest)} />
        )
      }
      strip={<QueueStrip />}
    >
      <RunMap
        manifest={manifest}
        stopGroups={stopGroups}
        currentGroup={currentGroup}
        onSelectGroup={setSelectedGroupId}
      >
        <TurnList
          listRef={listRef}
          stopGroups={stopGroups}
          currentGroup={currentGroup}
          onSelectGroup={setSelectedGroupId}
          header={
            <RunPanel
              run={run}
              stopGroup={currentGroup}
              isNext={currentGroup === nextGroup}
              onRecord={recordAndAdvance}
              onShowNext={() => setSelectedGroupId(null)}
            />
          }
        />
      </RunMap>
    </Screen>
  );
}
