import { SIGN_IN_CODE_LENGTH } from '@ridebell/domain';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';
import AppText from '../../components/display/AppText';
import FieldMessage from '../../components/forms/FieldMessage';
import Column from '../../components/layout/Column';
import Row from '../../components/layout/Row';
import { colors, radii, tones } from '../../styles/tokens';
import { extractSignInCode } from './extractSignInCode';

const DIGIT_INDEXES = Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => index);

/** Six boxes under one invisible input, which takes typing, paste and autofill. A full code submits `form`. */
export default function SignInCodeField({ form }) {
  const {
    field: { ref, value: code, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name: 'code' });

  function handleTextChange(text) {
    const nextCode = extractSignInCode(text, code);
    if (nextCode === code) return;
    onChange(nextCode);
    if (nextCode.length === SIGN_IN_CODE_LENGTH) form.submitForm();
  }

  // After a refused code, the form validates each keystroke. A partly typed code is no error yet.
  const isPartial = code.length > 0 && code.length < SIGN_IN_CODE_LENGTH;
  const isInvalid = Boolean(error) && !isPartial;
  return (
    <Column gap="smallGap">
      <View>
        <Row gap="smallGap" aria-hidden>
          {DIGIT_INDEXES.map((index) => (
            <View
              key={index}
              style={[
                styles.box,
                index === code.length && styles.nextBox,
                index < code.length && styles.filledBox,
                isInvalid && styles.invalidBox,
              ]}
            >
              <AppText variant="title" tone={isInvalid ? 'danger' : 'accent'}>
                {code[index]}
              </AppText>
            </View>
          ))}
        </Row>
        <TextInput
          ref={ref}
          accessibilityLabel="Sign-in code"
          value={code}
          onChangeText={handleTextChange}
          autoFocus
          autoComplete="one-time-code"
          keyboardType="number-pad"
          keyboardAppearance="dark"
          selectionColor="transparent"
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FieldMessage error={isInvalid && error.message} hint={error?.message} />
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    minHeight: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.cardBackground,
  },
  nextBox: { borderColor: colors.foregroundSubtle },
  filledBox: { borderColor: colors.accent, backgroundColor: tones.accent.backgroundColor },
  invalidBox: { borderColor: colors.danger, backgroundColor: tones.danger.backgroundColor },
  // iOS sends no touches, and so offers no Paste, to a view whose opacity is below 0.01.
  input: { opacity: 0.02, color: 'transparent' },
});
