import { ActivityIndicator, StyleSheet } from 'react-native';
import AppText from '../../../components/display/AppText';
import ProgressBar from '../../../components/display/ProgressBar';
import Column from '../../../components/layout/Column';
import { colors } from '../../../styles/tokens';

/** The progress of a `useUploadRiderFile` mutation. The server reports none for its own work. */
export default function UploadProgress({ upload: { uploadFraction, variables }, isImporting }) {
  const isUploading = uploadFraction < 1;
  const workText = isImporting ? 'Importing riders' : 'Reading the file';
  return (
    <Column fills accessible accessibilityRole="progressbar" style={styles.container}>
      <ActivityIndicator size="large" color={colors.accent} />
      <AppText variant="heading" isCentered>
        {isUploading ? `Uploading ${Math.round(uploadFraction * 100)}%` : workText}
      </AppText>
      <ProgressBar fraction={uploadFraction} tone="accent" />
      <AppText tone="neutral" isCentered>
        {variables.file.name}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center', paddingHorizontal: 48 },
});
