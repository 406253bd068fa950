import { useController } from 'react-hook-form';
import CheckRow from '../controls/CheckRow';
import AppText from '../display/AppText';
import IconTile from '../display/IconTile';
import Card from '../layout/Card';
import Column from '../layout/Column';

/** A choice for `name` that shows all of its `{ value, label, description, icon }` options. */
export default function FormRadioField({ form, name, label, options, onChange }) {
  const { field } = useController({ control: form.control, name });

  function chooseValue(value) {
    field.onChange(value);
    onChange?.(value);
  }

  return (
    <Column gap="smallGap" accessibilityRole="radiogroup">
      <AppText variant="captionStrong" tone="neutral">
        {label}
      </AppText>
      <Card>
        {options.map((option) => (
          <CheckRow
            key={option.value}
            accessibilityRole="radio"
            leading={
              <IconTile
                icon={option.icon}
                tone={option.value === field.value ? 'accent' : 'neutral'}
              />
            }
            title={option.label}
            subtitle={option.description}
            isChecked={option.value === field.value}
            onPress={() => chooseValue(option.value)}
          />
        ))}
      </Card>
    </Column>
  );
}
