import { useState } from 'react';
import { useConfirmation } from '../context/ConfirmationProvider';
import { useServices } from '../context/ServicesProvider';

const PERMISSION_EXPLANATION = {
  icon: 'locate',
  title: 'Use your location?',
  message: 'Ridebell reads it once, to put the pin where you are standing.',
  confirmLabel: 'Continue',
};

/**
 * Returns `requestCurrentPoint()`, which passes the device's location to `onPoint`, and its `status`:
 * 'idle', 'locating', 'denied' or 'failed'.
 */
export function useCurrentPoint(onPoint) {
  const { location } = useServices().adapters;
  const requestConfirmation = useConfirmation();
  const [status, setStatus] = useState('idle');

  async function locateDevice() {
    let permission = await location.getPermission();
    if (!permission.isGranted && permission.canAskAgain) {
      if (!(await requestConfirmation(PERMISSION_EXPLANATION))) return 'idle';
      permission = await location.requestPermission();
    }
    if (!permission.isGranted) return 'denied';
    onPoint(await location.getCurrentPoint());
    return 'idle';
  }

  async function requestCurrentPoint() {
    setStatus('locating');
    setStatus(await locateDevice().catch(() => 'failed'));
  }

  return { status, requestCurrentPoint };
}
