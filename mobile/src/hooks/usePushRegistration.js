import { useServices } from '../context/ServicesProvider';
import { useStore } from './useStore';

/** Returns `{ permission, status, requestPermission }`, as `createPushRegistration` defines them. */
export function usePushRegistration() {
  const { permissionStore, statusStore, requestPermission } = useServices().pushRegistration;
  return {
    permission: useStore(permissionStore),
    status: useStore(statusStore),
    requestPermission,
  };
}
