import { updateStops } from '@ridebell/domain';
import Column from '../../../../components/layout/Column';
import StopIssues from '../../../../components/stops/StopIssues';
import StopPlaceField from './StopPlaceField';
import StopTimeFields from './StopTimeFields';

/** The time and place that `stops` share, with their errors. A change applies to the plan at once. */
export default function StopFields({ editor, stops }) {
  const { plan, validation, changePlan } = editor;
  const stopIds = stops.map((stop) => stop.id);
  const isOwnIssue = (issue) => stopIds.includes(issue.stopId);
  const changeStops = (changes) => changePlan({ stops: updateStops(plan.stops, stopIds, changes) });

  return (
    <Column gap="smallGap">
      <StopTimeFields
        editor={editor}
        scheduledAt={stops[0].scheduledAt}
        onChange={(scheduledAt) => changeStops({ scheduledAt })}
      />
      <StopPlaceField stop={stops[0]} onChange={(place) => changeStops({ place })} />
      <StopIssues
        errors={validation.errors.filter(isOwnIssue)}
        warnings={validation.warnings.filter(isOwnIssue)}
      />
    </Column>
  );
}
