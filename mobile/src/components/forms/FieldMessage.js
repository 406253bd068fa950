import AppText from '../display/AppText';

/** A field's error, or otherwise its hint. */
export default function FieldMessage({ error, hint }) {
  if (!error && !hint) return null;
  return (
    <AppText
      variant="caption"
      tone={error ? 'danger' : 'neutral'}
      accessibilityRole={error ? 'alert' : 'text'}
      accessibilityLiveRegion="polite"
    >
      {error || hint}
    </AppText>
  );
}
