import FormSelectField from '../forms/FormSelectField';
import FormTextField from '../forms/FormTextField';
import TimeZoneField from './TimeZoneField';

const TYPE_OPTIONS = [
  { value: 'school_bus', label: 'School bus', icon: 'bus' },
  { value: 'charter', label: 'Charter', icon: 'trail-sign' },
  { value: 'patient_transfer', label: 'Patient transfer', icon: 'medkit' },
  { value: 'para_transit', label: 'Para-transit', icon: 'accessibility' },
  { value: 'school_activity', label: 'School/activity', icon: 'school' },
  { value: 'other', label: 'Other', icon: 'business' },
];

/** The name, type and time zone of an `organizationSchema` form. */
export default function OrganizationFields({ form }) {
  return (
    <>
      <FormTextField
        form={form}
        name="name"
        label="Organization name"
        hint="Families and riders see this name."
        autoCapitalize="words"
        textContentType="organizationName"
        onSubmitEditing={undefined}
      />
      <FormSelectField
        form={form}
        name="type"
        label="Type"
        icon="business"
        options={TYPE_OPTIONS}
      />
      <TimeZoneField form={form} />
    </>
  );
}
