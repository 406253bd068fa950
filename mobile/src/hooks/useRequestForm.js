import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

/**
 * A react-hook-form form that validates with a `domain` schema and awaits `onSubmit(values)`. The
 * server's message for a field of `defaultValues` is shown at that field. Any other failure becomes
 * `submitError`. The input is kept either way.
 */
export function useRequestForm({ schema, defaultValues, onSubmit }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const [submitError, setSubmitError] = useState(null);
  const { isDirty, isSubmitting } = form.formState;

  async function sendValues(values) {
    try {
      await onSubmit(values);
    } catch (error) {
      const fieldErrors = Object.entries(error.details?.fieldErrors ?? {}).filter(
        ([name]) => name in defaultValues,
      );
      for (const [name, message] of fieldErrors)
        form.setError(name, { message }, { shouldFocus: true });
      if (fieldErrors.length === 0) setSubmitError(error);
    }
  }

  async function submitForm() {
    if (isSubmitting) return;
    setSubmitError(null);
    await form.handleSubmit(sendValues)();
  }

  return { ...form, submitForm, submitError, isDirty, isSubmitting };
}
