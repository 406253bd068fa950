import IconButton from '../../../components/controls/IconButton';
import ShortcutCard from '../../../components/display/ShortcutCard';
import QueryContent from '../../../components/feedback/QueryContent';
import Screen from '../../../components/layout/Screen';
import ScrollContent from '../../../components/layout/ScrollContent';
import { useRecord } from '../../../hooks/useRecords';
import LinkedUsersSection from '../links/LinkedUsersSection';
import AddressChangeCard from './AddressChangeCard';
import DeleteRiderButton from './DeleteRiderButton';
import OverloadedManifestsCard from './OverloadedManifestsCard';
import RiderPlacesSection from './RiderPlacesSection';
import RiderSummaryCard from './RiderSummaryCard';

/** The optional param `overloadedManifests` lists those that no longer fit after the last edit. */
export default function RiderDetailScreen({ navigation, route }) {
  const { riderId, overloadedManifests = [] } = route.params;
  const query = useRecord('rider', riderId);

  const editButton = (
    <IconButton
      icon="create-outline"
      label="Edit rider"
      onPress={() =>
        navigation.navigate('RecordEditor', { recordType: 'rider', recordId: riderId })
      }
    />
  );

  return (
    <Screen title="Rider" actions={query.data && editButton}>
      {/* The key scrolls to the top when a card that needs a decision appears there. */}
      <ScrollContent
        key={`${Boolean(query.data?.formerPlaces)}:${overloadedManifests.length}`}
        onRefresh={query.refetch}
      >
        <QueryContent query={query}>
          {(rider) => (
            <>
              <RiderSummaryCard rider={rider} />
              <OverloadedManifestsCard manifests={overloadedManifests} />
              {Boolean(rider.formerPlaces) && <AddressChangeCard rider={rider} />}
              <ShortcutCard
                icon="calendar"
                tone="info"
                title="Trips"
                subtitle="Upcoming trips and absences"
                onPress={() => navigation.navigate('RiderTrips', { riderId })}
              />
              <RiderPlacesSection rider={rider} />
              <LinkedUsersSection rider={rider} />
              <DeleteRiderButton rider={rider} />
            </>
          )}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
