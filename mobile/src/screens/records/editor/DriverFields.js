import { useNavigation } from '@react-navigation/native';
import SwitchRow from '../../../components/controls/SwitchRow';
import Banner from '../../../components/feedback/Banner';
import FormTextField from '../../../components/forms/FormTextField';
import Card from '../../../components/layout/Card';
import { useIsAdmin } from '../../../hooks/useIsAdmin';
import FormControlRow from './FormControlRow';

export default function DriverFields({ form, record }) {
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const inviteDriver = () => navigation.navigate('InviteStaff', { driverId: record.id });

  return (
    <>
      <FormTextField
        form={form}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
        nextField="licenseNo"
      />
      <FormTextField
        form={form}
        name="licenseNo"
        label="License number (optional)"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Card>
        <FormControlRow
          component={SwitchRow}
          form={form}
          name="active"
          title="Active"
          subtitle="Can be assigned to manifests"
        />
      </Card>
      {record?.userId === null && (
        <Banner
          tone="info"
          title="No app account"
          message={`They need one to run manifests.${isAdmin ? '' : ' An admin can invite them.'}`}
          action={isAdmin && { label: 'Invite', onPress: inviteDriver }}
        />
      )}
    </>
  );
}
