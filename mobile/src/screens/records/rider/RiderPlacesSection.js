import { formatPlace, hasCoordinates, RIDER_PLACES } from '@ridebell/domain';
import { useState } from 'react';
import IconTile from '../../../components/display/IconTile';
import ListRow from '../../../components/display/ListRow';
import StatusChip from '../../../components/display/StatusChip';
import Card from '../../../components/layout/Card';
import Section from '../../../components/layout/Section';
import PlaceEditorSheet from '../../../components/places/PlaceEditorSheet';
import { useUpdateRecord } from '../../../hooks/useRecords';
import { STOP_TYPE_STYLES } from '../../../utils/statusStyles';
import { joinDetails } from '../../../utils/text';
import RiderPlacesMap from './RiderPlacesMap';

const STOP_TYPE_ICONS = { pickup: 'location', dropoff: 'flag' };

/** A rider's default places. Each row opens the place editor, which saves at once. */
export default function RiderPlacesSection({ rider }) {
  const update = useUpdateRecord('rider', rider.id);
  const [editedPlace, setEditedPlace] = useState(null);

  function renderPlaceRow({ field, prefix: stopType, label }) {
    const place = rider[field];
    const lacksPin = Boolean(place) && !hasCoordinates(place);
    return (
      <ListRow
        key={field}
        leading={
          <IconTile icon={STOP_TYPE_ICONS[stopType]} tone={STOP_TYPE_STYLES[stopType].tone} />
        }
        title={place ? formatPlace(place) : `Add a ${label.toLowerCase()}`}
        subtitle={place && joinDetails([label, place.label && place.address])}
        trailing={lacksPin ? <StatusChip label="No pin" tone="accent" /> : undefined}
        onPress={() => setEditedPlace({ field, label })}
      />
    );
  }

  return (
    <Section title="Places">
      <Card>
        <RiderPlacesMap rider={rider} />
        {RIDER_PLACES.map(renderPlaceRow)}
      </Card>
      {editedPlace && (
        <PlaceEditorSheet
          title={editedPlace.label}
          subtitle={rider.name}
          place={rider[editedPlace.field]}
          onSave={(place) => update.mutateAsync({ [editedPlace.field]: place })}
          onClose={() => setEditedPlace(null)}
        />
      )}
    </Section>
  );
}
