import { organizationSchema } from '@ridebell/domain';
import FormIntro from '../../../components/forms/FormIntro';
import SubmitButton from '../../../components/forms/SubmitButton';
import Screen from '../../../components/layout/Screen';
import ScrollContent from '../../../components/layout/ScrollContent';
import OrganizationFields from '../../../components/organizations/OrganizationFields';
import { useServices } from '../../../context/ServicesProvider';
import { useCreationId } from '../../../hooks/useCreationId';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useCreateOrganization } from '../../../hooks/useOrganizations';
import { useRequestForm } from '../../../hooks/useRequestForm';

export default function CreateOrganizationScreen() {
  const { device } = useServices().adapters;
  const id = useCreationId();
  const createOrganization = useCreateOrganization();
  const form = useRequestForm({
    schema: organizationSchema,
    defaultValues: { name: '', type: null, timeZone: device.getTimeZone() },
    onSubmit: (input) => createOrganization({ ...input, id }),
  });
  useDiscardGuard(form.isDirty);

  return (
    <Screen
      title="New organization"
      footer={<SubmitButton form={form} label="Create organization" />}
    >
      <ScrollContent>
        <FormIntro icon="business">
          You become its admin, and start on a trial with every feature.
        </FormIntro>
        <OrganizationFields form={form} />
      </ScrollContent>
    </Screen>
  );
}
