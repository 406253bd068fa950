import { MAX_ESCORT_COUNT } from '@ridebell/domain';
import StepperRow from '../../../components/controls/StepperRow';
import SwitchRow from '../../../components/controls/SwitchRow';
import FormTextField from '../../../components/forms/FormTextField';
import Card from '../../../components/layout/Card';
import Section from '../../../components/layout/Section';
import FormClientField from './FormClientField';
import FormControlRow from './FormControlRow';
import FormPlaceField from './FormPlaceField';

export default function RiderFields({ form, record }) {
  return (
    <>
      <FormTextField
        form={form}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
        onSubmitEditing={undefined}
      />
      <FormPlaceField form={form} name="defaultPickup" label="Pickup" icon="location" />
      <FormPlaceField form={form} name="defaultDropoff" label="Drop-off" icon="flag" />
      <FormClientField form={form} initialClientName={record?.clientName} />
      <Section title="On board">
        <Card>
          <FormControlRow
            component={SwitchRow}
            form={form}
            name="usesWheelchair"
            title="Uses a wheelchair"
            subtitle="Takes a wheelchair slot"
          />
          <FormControlRow
            component={StepperRow}
            form={form}
            name="defaultEscortCount"
            title="Escorts"
            subtitle="Each takes a seat"
            max={MAX_ESCORT_COUNT}
          />
        </Card>
        <FormTextField
          form={form}
          name="needs"
          label="Needs (optional)"
          hint="The driver sees this at the stop"
          multiline
        />
      </Section>
      <FormTextField
        form={form}
        name="externalId"
        label="Student or member ID (optional)"
        hint="An import finds the rider by this ID"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}
