import AppText from '../../../components/display/AppText';
import Avatar from '../../../components/display/Avatar';
import ListRow from '../../../components/display/ListRow';
import ErrorBanner from '../../../components/feedback/ErrorBanner';
import Card from '../../../components/layout/Card';
import { formatRiderIdentity } from './linkTexts';
import Requester from './Requester';

export default function ApprovalCard({ approval: { request, riders, error } }) {
  return (
    <Card tone={error && 'danger'}>
      <ErrorBanner error={error} />
      <Requester request={request} />
      <AppText variant="overline" tone="accent">
        {request.role === 'rider' ? 'Rides as' : 'Becomes a guardian of'}
      </AppText>
      {riders.map((rider) => (
        <ListRow
          key={rider.id}
          leading={<Avatar name={rider.name} />}
          title={rider.name}
          subtitle={formatRiderIdentity(rider)}
        />
      ))}
    </Card>
  );
}
