import { LIMITS } from '@ridebell/domain';
import StepperRow from '../../../components/controls/StepperRow';
import SwitchRow from '../../../components/controls/SwitchRow';
import FormTextField from '../../../components/forms/FormTextField';
import Card from '../../../components/layout/Card';
import FormControlRow from './FormControlRow';

export default function VehicleFields({ form }) {
  return (
    <>
      <FormTextField
        form={form}
        name="label"
        label="Name"
        hint="Guardians see this name in their alerts"
        autoCapitalize="words"
        nextField="plate"
      />
      <FormTextField
        form={form}
        name="plate"
        label="Plate (optional)"
        autoCapitalize="characters"
        autoCorrect={false}
        nextField="capacity"
      />
      <FormTextField
        form={form}
        name="capacity"
        label="Capacity"
        hint="Includes escorts and riders in wheelchairs"
        keyboardType="number-pad"
      />
      <Card>
        <FormControlRow
          component={StepperRow}
          form={form}
          name="wheelchairSlots"
          title="Wheelchair slots"
          max={LIMITS.vehicleCapacity}
        />
        <FormControlRow
          component={SwitchRow}
          form={form}
          name="active"
          title="Active"
          subtitle="Can be assigned to manifests"
        />
      </Card>
    </>
  );
}
