import Avatar from '../../../components/display/Avatar';
import ListRow from '../../../components/display/ListRow';
import Banner from '../../../components/feedback/Banner';
import Card from '../../../components/layout/Card';
import CallProviderButton from '../CallProviderButton';
import { describeUnavailableService } from '../tripText';

export default function UnavailableRiderCard({ rider: { name, organization } }) {
  return (
    <Card>
      <ListRow
        leading={<Avatar name={name} tone="neutral" />}
        title={name}
        subtitle={organization.name}
        trailing={<CallProviderButton organization={organization} />}
      />
      <Banner tone="neutral" {...describeUnavailableService(organization)} />
    </Card>
  );
}
