import { ADMIN_ROLES } from '@ridebell/domain';
import { useSession } from '../context/SessionProvider';

export function useIsAdmin() {
  return ADMIN_ROLES.includes(useSession().membership.role);
}
