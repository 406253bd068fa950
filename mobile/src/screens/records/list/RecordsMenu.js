import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import IconButton from '../../../components/controls/IconButton';
import ActionSheet from '../../../components/sheets/ActionSheet';
import { useIsAdmin } from '../../../hooks/useIsAdmin';
import SharedPickupSheets from '../pins/SharedPickupSheets';

export default function RecordsMenu() {
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  const actions = [
    isAdmin && {
      label: 'Link requests',
      description: 'Approve guardians and riders',
      icon: 'person-add',
      onPress: () => navigation.navigate('LinkRequests'),
    },
    {
      label: 'Import riders',
      description: 'From a CSV, TSV or Excel file',
      icon: 'cloud-upload',
      onPress: () => navigation.navigate('RiderImport'),
    },
    {
      label: 'Map pins',
      description: 'Addresses that still need one',
      icon: 'location',
      onPress: () => navigation.navigate('MissingPins'),
    },
    {
      label: 'Shared pickup',
      description: 'One corner stop for several riders',
      icon: 'people',
      onPress: () => setOpenSheet('sharedPickup'),
    },
    {
      label: 'Export',
      description: 'Riders or the trip log, as CSV',
      icon: 'share',
      onPress: () => navigation.navigate('Export'),
    },
  ];

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="More actions"
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <ActionSheet title="Records" actions={actions} onClose={closeSheet} />
      )}
      {openSheet === 'sharedPickup' && <SharedPickupSheets onClose={closeSheet} />}
    </>
  );
}
