import { useCurrentPoint } from '../../hooks/useCurrentPoint';
import { useExternalApps } from '../../hooks/useExternalApps';
import PillButton from '../controls/PillButton';
import Banner from '../feedback/Banner';
import Row from '../layout/Row';

/** Buttons that set the pin of a `usePlaceForm` form from the device's location or a used place. */
export default function PinSources({ form, onChoosePlace }) {
  const { openSettings } = useExternalApps();
  const { status, requestCurrentPoint } = useCurrentPoint(form.setPinFromDevice);

  return (
    <>
      <Row gap="smallGap">
        <PillButton
          label="My location"
          icon="locate"
          variant="secondary"
          size="small"
          fillsRow
          isBusy={status === 'locating'}
          onPress={requestCurrentPoint}
        />
        <PillButton
          label="Saved places"
          icon="bookmark-outline"
          variant="secondary"
          size="small"
          fillsRow
          onPress={onChoosePlace}
        />
      </Row>
      {status === 'denied' && (
        <Banner
          tone="accent"
          title="Ridebell isn't allowed to use your location"
          action={{ label: 'Open Settings', onPress: openSettings }}
        />
      )}
      {status === 'failed' && (
        <Banner
          title="Your location couldn't be found"
          message="Check that location services are on, or set the pin another way."
        />
      )}
    </>
  );
}
