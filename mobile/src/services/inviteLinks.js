import { linkRequestSchema } from '@ridebell/domain';
import { createStore } from './createStore';

const INVITE_PATH = 'link';

/**
 * Creates and receives the URLs that carry an invite code. `openedCodeStore` holds the code of an
 * opened URL until Link Organization can show it, which may be after a launch and a sign-up.
 */
export function createInviteLinks({ links }) {
  const openedCodeStore = createStore(null);

  const stopListening = links.subscribeToAppUrls(({ path, queryParams }) => {
    const { data: inviteCode } = linkRequestSchema.shape.inviteCode.safeParse(queryParams?.code);
    if (path === INVITE_PATH && inviteCode) openedCodeStore.setState(inviteCode);
  });

  return {
    openedCodeStore,
    stopListening,
    createInviteUrl: (inviteCode) => links.createAppUrl(INVITE_PATH, { code: inviteCode }),
  };
}
