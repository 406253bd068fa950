import { useNavigation } from '@react-navigation/native';
import { formatCount, formatList } from '@ridebell/domain';
import { useState } from 'react';
import Avatar from '../../../../components/display/Avatar';
import ListRow from '../../../../components/display/ListRow';
import Banner from '../../../../components/feedback/Banner';
import ItemList from '../../../../components/lists/ItemList';
import ModalSheet from '../../../../components/sheets/ModalSheet';

const MAX_LISTED_NAME_COUNT = 3;

/** Names the riders about whom nobody is alerted, and leads to their records. */
export default function UnlinkedRidersBanner({ riders }) {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const names = riders.map((rider) => rider.name);

  function openRider(rider) {
    setIsOpen(false);
    navigation.navigate('RiderDetail', { riderId: rider.id });
  }

  return (
    <>
      <Banner
        tone="accent"
        icon="notifications-off"
        title={`${formatCount(riders.length, 'rider has', 'riders have')} nobody linked`}
        message={`No one is alerted about ${formatList(names, MAX_LISTED_NAME_COUNT)}.`}
        action={{ label: 'View', onPress: () => setIsOpen(true) }}
      />
      {isOpen && (
        <ModalSheet
          title="Nobody linked"
          subtitle="Reach these riders' families another way."
          onClose={() => setIsOpen(false)}
        >
          <ItemList
            items={riders}
            renderRow={(rider) => (
              <ListRow
                leading={<Avatar name={rider.name} />}
                title={rider.name}
                onPress={() => openRider(rider)}
              />
            )}
          />
        </ModalSheet>
      )}
    </>
  );
}
