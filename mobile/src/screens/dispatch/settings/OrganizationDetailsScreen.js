import { organizationSchema } from '@ridebell/domain';
import FormSelectField from '../../../components/forms/FormSelectField';
import FormTextField from '../../../components/forms/FormTextField';
import SubmitButton from '../../../components/forms/SubmitButton';
import Screen from '../../../components/layout/Screen';
import ScrollContent from '../../../components/layout/ScrollContent';
import Section from '../../../components/layout/Section';
import OrganizationFields from '../../../components/organizations/OrganizationFields';
import { useOrganization } from '../../../context/SessionProvider';
import { useToast } from '../../../context/ToastProvider';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useUpdateOrganization } from '../../../hooks/useOrganizations';
import { useRequestForm } from '../../../hooks/useRequestForm';

const TIME_FORMAT_OPTIONS = [
  { value: '24h', label: '24-hour', description: '15:20' },
  { value: '12h', label: '12-hour', description: '3:20 PM' },
];

const DISTANCE_UNIT_OPTIONS = [
  { value: 'km', label: 'Kilometers' },
  { value: 'mi', label: 'Miles' },
];

export default function OrganizationDetailsScreen({ navigation }) {
  const { name, type, timeZone, timeFormat, distanceUnit, phone } = useOrganization();
  const { mutateAsync: updateOrganization } = useUpdateOrganization();
  const showToast = useToast();
  const form = useRequestForm({
    schema: organizationSchema,
    defaultValues: { name, type, timeZone, timeFormat, distanceUnit, phone: phone ?? '' },
    onSubmit: saveDetails,
  });
  const allowLeaving = useDiscardGuard(form.isDirty);

  async function saveDetails(update) {
    await updateOrganization(update);
    allowLeaving();
    navigation.goBack();
    showToast('Details saved');
  }

  return (
    <Screen title="Organization" footer={<SubmitButton form={form} label="Save" />}>
      <ScrollContent>
        <OrganizationFields form={form} />
        <FormTextField
          form={form}
          name="phone"
          label="Dispatch phone"
          hint="Optional. Drivers and families get a button that calls it."
          keyboardType="phone-pad"
        />
        <Section title="Formats">
          <FormSelectField
            form={form}
            name="timeFormat"
            label="Clock"
            icon="time"
            options={TIME_FORMAT_OPTIONS}
          />
          <FormSelectField
            form={form}
            name="distanceUnit"
            label="Distance"
            icon="speedometer"
            options={DISTANCE_UNIT_OPTIONS}
          />
        </Section>
      </ScrollContent>
    </Screen>
  );
}
