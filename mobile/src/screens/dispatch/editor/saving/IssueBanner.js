import { formatCount, formatTime } from '@ridebell/domain';
import Banner from '../../../../components/feedback/Banner';

const RESOURCE_TYPE_BY_FIELD = { driverId: 'driver', vehicleId: 'vehicle' };

function openIssueSheet(editor, { field }, row) {
  const { plan, openSheet } = editor;
  const resourceType = RESOURCE_TYPE_BY_FIELD[field];
  if (resourceType) openSheet('assignment', { resourceType });
  else if (row) editor.openRowSheet(row);
  else if (field === 'weekdays') openSheet('repeat');
  else openSheet(plan.kind === 'group' ? 'newStop' : 'addRiders');
}

/** An overlap's message is too long for a title, so it goes below this one. */
function formatOverlapTitle({ driver, vehicle }, { field }) {
  return `${field === 'driverId' ? driver.name : vehicle.label} is busy`;
}

function formatRemainder(errorCount, warningCount) {
  if (errorCount > 0) return errorCount > 1 && `${errorCount - 1} more to fix.`;
  const otherWarnings =
    warningCount > 1 ? ` ${formatCount(warningCount - 1, 'more warning')}.` : '';
  return `You can still save.${otherWarnings}`;
}

/** The plan's first error, or else its first warning, with the shortest way to resolve it. */
export default function IssueBanner({ editor }) {
  const { plan, organization, visibleErrors: errors, stopRows, changePlan } = editor;
  const { warnings } = editor.validation;
  const issue = errors[0] ?? warnings[0];
  if (!issue) return null;

  const { alternative } = issue;
  const isError = errors.length > 0;
  const isOverlapError = isError && issue.code === 'overlap';
  const row = stopRows.find(({ stops }) => stops.some((stop) => stop.id === issue.stopId));
  const sentences = [
    isOverlapError && issue.message,
    isError && row && `At ${formatTime(row.stops[0].scheduledAt, organization)}.`,
    alternative?.message ?? formatRemainder(errors.length, warnings.length),
  ];
  const action = alternative
    ? {
        label: alternative.actionLabel,
        onPress: () => changePlan({ [alternative.resourceType]: alternative.resource }),
      }
    : { label: isError ? 'Fix' : 'Check', onPress: () => openIssueSheet(editor, issue, row) };

  return (
    <Banner
      tone={isError ? 'danger' : 'accent'}
      title={isOverlapError ? formatOverlapTitle(plan, issue) : issue.message}
      message={sentences.filter(Boolean).join(' ')}
      action={action}
      hasWideMessage={isOverlapError}
    />
  );
}
