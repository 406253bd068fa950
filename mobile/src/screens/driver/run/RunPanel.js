import CancellationBanner from '../status/CancellationBanner';
import RejectedEvents from '../status/RejectedEvents';
import SharingProblemBanner from '../status/SharingProblemBanner';
import { useTapGuard } from '../useTapGuard';
import EndedPanel from './EndedPanel';
import ExternalActions from './ExternalActions';
import GroupStatusActions from './GroupStatusActions';
import LastActionRow from './LastActionRow';
import StartPanel from './StartPanel';
import StopActions from './StopActions';
import StopHeading from './StopHeading';

/** Returns a key that changes whenever the panel's buttons move or change their meaning. */
function getContentKey({ manifest, rejectedEvents }, stopGroup) {
  const stopStates = stopGroup?.stops.map((stop) => stop.state);
  const { status, groupStatus } = manifest;
  return [status, groupStatus, stopGroup?.id, stopStates, rejectedEvents.length].join();
}

/** The top of the sheet. `stopGroup` is the stop to act on, and undefined before Start or after the end. */
export default function RunPanel({ run, stopGroup, isNext, onRecord, onShowNext }) {
  const { manifest } = run;
  const isLocked = useTapGuard(getContentKey(run, stopGroup));
  const actionProps = { manifest, isLocked, onRecord };
  const ManifestPanel = manifest.status === 'scheduled' ? StartPanel : EndedPanel;
  const Actions = manifest.kind === 'group' ? GroupStatusActions : StopActions;
  const tripControls = (
    <>
      <ExternalActions place={stopGroup?.place} />
      <SharingProblemBanner manifest={manifest} />
      <LastActionRow stopGroup={stopGroup} {...actionProps} />
    </>
  );

  return (
    <>
      <RejectedEvents run={run} />
      <CancellationBanner manifest={manifest} />
      {stopGroup ? (
        <>
          <StopHeading
            manifest={manifest}
            stopGroup={stopGroup}
            isNext={isNext}
            onShowNext={onShowNext}
          />
          <Actions key={stopGroup.id} stopGroup={stopGroup} {...actionProps}>
            {tripControls}
          </Actions>
        </>
      ) : (
        <>
          <ManifestPanel {...actionProps} />
          {tripControls}
        </>
      )}
    </>
  );
}
