import { getSecondsBetween, SECOND_MS } from '@ridebell/domain';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import TextButton from '../../components/controls/TextButton';
import AppText from '../../components/display/AppText';
import ErrorBanner from '../../components/feedback/ErrorBanner';
import { getCurrentInstant, useNow } from '../../hooks/useClock';
import { useSignIn } from '../../hooks/useSignIn';
import { spacing } from '../../styles/tokens';

const RESEND_DELAY_SECONDS = 30;

/** A countdown from the latest email, and then a button that sends a new code. */
export default function ResendCodeButton({ email, onSent }) {
  const { requestCode } = useSignIn();
  const [sentAt, setSentAt] = useState(getCurrentInstant);
  const elapsedSeconds = Math.max(0, getSecondsBetween(sentAt, useNow(SECOND_MS)));
  const remainingSeconds = Math.round(RESEND_DELAY_SECONDS - elapsedSeconds);
  const { mutate, error, isPending, isSuccess } = useMutation({
    mutationFn: () => requestCode(email),
    onSuccess() {
      setSentAt(getCurrentInstant());
      onSent();
    },
  });

  if (remainingSeconds > 0) {
    return (
      <AppText tone="neutral" isCentered style={styles.countdown}>
        {`${isSuccess ? 'New code sent.' : 'No email? Check spam.'} Resend in ${remainingSeconds} s`}
      </AppText>
    );
  }
  return (
    <>
      <TextButton icon="refresh" label="Send a new code" disabled={isPending} onPress={mutate} />
      <ErrorBanner error={error} onRetry={mutate} />
    </>
  );
}

const styles = StyleSheet.create({
  countdown: { paddingVertical: spacing.gap, fontVariant: ['tabular-nums'] },
});
