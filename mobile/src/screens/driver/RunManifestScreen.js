import EmptyState from '../../components/feedback/EmptyState';
import QueryStatus from '../../components/feedback/QueryStatus';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import { useLiveRun } from '../../hooks/useDriverManifests';
import RunView from './run/RunView';
import QueueStrip from './status/QueueStrip';
import RejectedEvents from './status/RejectedEvents';

export default function RunManifestScreen({ navigation, route }) {
  const { run, query } = useLiveRun(route.params.manifestId);
  const { data, error, refetch } = query;
  if (run && !run.isRemoved) return <RunView key={run.id} run={run} />;

  return (
    <Screen title="Trip" strip={<QueueStrip />}>
      <ScrollContent>
        {run && <RejectedEvents run={run} />}
        {run || data ? (
          <EmptyState
            icon="swap-horizontal"
            tone="neutral"
            title="This trip is no longer assigned to you"
            message="If a rider is still on board, call dispatch."
            action={{
              label: 'Back to Today',
              onPress: () => navigation.popTo('Tabs', { screen: 'Today' }),
            }}
          />
        ) : (
          <QueryStatus query={{ error, refetch }} />
        )}
      </ScrollContent>
    </Screen>
  );
}
