import { listDistinct } from '@ridebell/domain';
import IconLine from '../display/IconLine';

function summarizeIssues(issues) {
  const [message, ...otherMessages] = listDistinct(issues.map((issue) => issue.message));
  return otherMessages.length > 0 ? `${message}, and ${otherMessages.length} more` : message;
}

export default function StopIssues({ errors, warnings }) {
  return (
    <>
      {errors.length > 0 && (
        <IconLine icon="alert-circle" tone="danger" text={summarizeIssues(errors)} />
      )}
      {warnings.length > 0 && (
        <IconLine icon="warning" tone="accent" text={summarizeIssues(warnings)} />
      )}
    </>
  );
}
