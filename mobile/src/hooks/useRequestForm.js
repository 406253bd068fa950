import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';

/**
 * A react-hook-form form that validates with a `domain` schema and awaits `onSubmit(values)`. The
 * server's message for a field of `defaultValues` is shown at that field. Any other failure becomes
 * `submitError`. The input is kept either way.
 */
export function useRequestForm({ schema, defaultValues, onSubmit }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const [submitError, setSubmitError] = useState(null);
  // `isSubmitting` changes one render later, which is too late for a double tap.
  const isSendingRef = useRef(false);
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
    if (isSendingRef.current) return;
    isSendingRef.current = true;
    setSubmitError(null);
    try {
      await form.handleSubmit(sendValues)();
    } finally {
      isSendingRef.current = false;
    }
  }

  return { ...form, submitForm, submitError, isDirty, isSubmitting };
}
