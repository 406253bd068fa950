import QueryStatus from '../../../components/feedback/QueryStatus';
import Screen from '../../../components/layout/Screen';
import ScrollContent from '../../../components/layout/ScrollContent';
import { useToast } from '../../../context/ToastProvider';
import { usePlanSource } from '../../../hooks/usePlanSource';
import PlanEditor from './PlanEditor';

function formatTitle({ manifestId, scheduleId, returnOfId }, isRepeating) {
  if (scheduleId) return 'Edit schedule';
  if (isRepeating) return 'New schedule';
  if (returnOfId) return 'Return trip';
  return manifestId ? 'Edit manifest' : 'New manifest';
}

/**
 * Edits a manifest or a schedule. The route takes `{ date, isRepeating }`, `{ manifestId }`,
 * `{ scheduleId, effectiveDate }`, `{ duplicateOfId }` or `{ returnOfId }`.
 */
export default function ManifestEditorScreen({ route }) {
  const { params = {} } = route;
  const showToast = useToast();
  const sourceQuery = usePlanSource(route);

  async function reloadSource() {
    const { error } = await sourceQuery.refetch();
    if (error) showToast(error.message, { tone: 'danger' });
  }

  if (!sourceQuery.data) {
    return (
      <Screen title={formatTitle(params, params.isRepeating)}>
        <ScrollContent>
          <QueryStatus query={sourceQuery} />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <PlanEditor
      key={sourceQuery.dataUpdatedAt}
      source={sourceQuery.data}
      getTitle={(isRepeating) => formatTitle(params, isRepeating)}
      onReload={reloadSource}
    />
  );
}
