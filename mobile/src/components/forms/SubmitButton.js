import PillButton from '../controls/PillButton';
import ErrorBanner from '../feedback/ErrorBanner';

/** Submits a `useRequestForm` form, and shows above itself any failure that belongs to no field. */
export default function SubmitButton({ form, ...buttonProps }) {
  return (
    <>
      <ErrorBanner error={form.submitError} onRetry={form.submitForm} />
      <PillButton isBusy={form.isSubmitting} onPress={form.submitForm} {...buttonProps} />
    </>
  );
}
