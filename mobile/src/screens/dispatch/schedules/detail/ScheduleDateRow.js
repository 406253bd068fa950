import { useNavigation } from '@react-navigation/native';
import { formatRelativeDate } from '@ridebell/domain';
import { View } from 'react-native';
import IconTile from '../../../../components/display/IconTile';
import ListRow from '../../../../components/display/ListRow';
import StatusChip from '../../../../components/display/StatusChip';
import { useOrganization } from '../../../../context/SessionProvider';
import { formatAssignment, formatManifestTimes } from '../../../../utils/manifestText';
import { getManifestStatusStyle, MANIFEST_STATUS_STYLES } from '../../../../utils/statusStyles';
import { joinDetails } from '../../../../utils/text';

const EXCEPTION_STYLES = {
  substitute: { label: 'Substitute', tone: 'accent', icon: 'swap-horizontal' },
  edited: { label: 'Edited', tone: 'accent', icon: 'pencil' },
  draft: { ...MANIFEST_STATUS_STYLES.draft, icon: 'warning' },
  cancelled: { ...MANIFEST_STATUS_STYLES.cancelled, icon: 'close-circle' },
  closed: { label: 'Closed', tone: 'danger', icon: 'snow' },
  excluded: { label: 'Excluded', tone: 'neutral', icon: 'remove-circle' },
};

function formatEntryDetails({ manifest, note }, organization) {
  if (!manifest || manifest.status === 'cancelled') return note || 'No trip';
  return joinDetails([formatManifestTimes(manifest, organization), formatAssignment(manifest)]);
}

/** One entry of `listScheduleCalendar`. A scheduled date without an exception has no chip. */
export default function ScheduleDateRow({ entry, today }) {
  const { date, exception, manifest } = entry;
  const navigation = useNavigation();
  const organization = useOrganization();
  const {
    label,
    tone,
    icon = 'calendar',
  } = EXCEPTION_STYLES[exception] ?? getManifestStatusStyle(manifest);
  const hasChip = exception !== null || manifest.status !== 'scheduled';
  const title = formatRelativeDate(date, today);
  const accessibilityLabel = `${title}, ${label}`;
  const rowProps = {
    leading: <IconTile icon={icon} tone={tone} />,
    title,
    subtitle: formatEntryDetails(entry, organization),
    trailing: hasChip ? <StatusChip label={label} tone={tone} /> : undefined,
  };

  if (!manifest) {
    return (
      <View
        accessible
        accessibilityLabel={accessibilityLabel}
        accessibilityHint={rowProps.subtitle}
      >
        <ListRow {...rowProps} />
      </View>
    );
  }
  return (
    <ListRow
      {...rowProps}
      accessibilityLabel={accessibilityLabel}
      onPress={() => navigation.push('ManifestDetail', { manifestId: manifest.id })}
    />
  );
}
