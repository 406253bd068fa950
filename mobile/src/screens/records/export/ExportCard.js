import PillButton from '../../../components/controls/PillButton';
import IconTile from '../../../components/display/IconTile';
import ListRow from '../../../components/display/ListRow';
import ErrorBanner from '../../../components/feedback/ErrorBanner';
import Card from '../../../components/layout/Card';
import { useShareExport } from '../../../hooks/useRecordFiles';

/** One export with its share button. `children` are the fields that set its `params`. */
export default function ExportCard({
  exportName,
  fileName,
  params,
  icon,
  title,
  subtitle,
  buttonLabel,
  children,
}) {
  const sharing = useShareExport(exportName);
  const shareFile = () => sharing.mutate({ fileName, params });
  return (
    <Card>
      <ListRow leading={<IconTile icon={icon} />} title={title} subtitle={subtitle} />
      {children}
      <ErrorBanner error={sharing.error} onRetry={shareFile} />
      <PillButton
        label={buttonLabel}
        icon="share-outline"
        size="small"
        isBusy={sharing.isPending}
        onPress={shareFile}
      />
    </Card>
  );
}
