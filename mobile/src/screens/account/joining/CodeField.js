import { StyleSheet } from 'react-native';
import FormTextField from '../../../components/forms/FormTextField';
import { fontFamilies } from '../../../styles/tokens';

/** A field for an invite code or a staff invitation's code. */
export default function CodeField(fieldProps) {
  return (
    <FormTextField
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      style={styles.input}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: fontFamilies.bold, fontSize: 20, letterSpacing: 4 },
});
