import {
  alertSettingsUpdateSchema,
  announcementSchema,
  idSchema,
  listQuerySchema,
  pushTokenSchema,
} from '@ridebell/domain';
import { loadSnapshot, requireViewer } from '../access/manifestAccess.js';
import { createForbiddenError } from '../http/errors.js';
import { parseInput } from '../http/parseInput.js';
import { createRouter } from '../http/router.js';
import { getAlertSettings, updateAlertSettings } from './alertSettings.js';
import {
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
  sendTestAlert,
} from './inbox.js';
import { listDeliveries } from './listDeliveries.js';
import { registerPushToken } from './registerPushToken.js';
import { sendAnnouncement } from './sendAnnouncement.js';

const notificationQuerySchema = listQuerySchema.extend({ manifestId: idSchema.optional() });

export function createNotificationRouter(context) {
  const router = createRouter();

  async function loadDispatchSnapshot(request) {
    const snapshot = await loadSnapshot(context.database, request.params.id);
    if (!requireViewer(snapshot, request.user.id).isDispatch) throw createForbiddenError();
    return snapshot;
  }

  router.get('/me/notifications', async (request, response) => {
    const query = parseInput(notificationQuerySchema, request.query);
    response.json(await listNotifications(context, request.user.id, query));
  });

  router.post('/me/notifications/read', async (request, response) => {
    await markAllNotificationsRead(context, request.user.id);
    response.status(204).end();
  });

  router.post('/me/notifications/test', async (request, response) => {
    response.status(201).json(await sendTestAlert(context, request.user.id));
  });

  router.post('/me/notifications/:id/read', async (request, response) => {
    await markNotificationRead(context, request.user.id, request.params.id);
    response.status(204).end();
  });

  router.put('/me/push-token', async (request, response) => {
    await registerPushToken(context, request.session, parseInput(pushTokenSchema, request.body));
    response.status(204).end();
  });

  router.get('/me/alert-settings', async (request, response) => {
    response.json(await getAlertSettings(context, request.user.id));
  });

  router.patch('/me/alert-settings', async (request, response) => {
    const update = parseInput(alertSettingsUpdateSchema, request.body);
    response.json(await updateAlertSettings(context, request.user.id, update));
  });

  router.post('/manifests/:id/announcements', async (request, response) => {
    const snapshot = await loadDispatchSnapshot(request);
    const input = parseInput(announcementSchema, request.body);
    response.status(201).json(await sendAnnouncement(context, snapshot, input));
  });

  router.get('/manifests/:id/deliveries', async (request, response) => {
    const snapshot = await loadDispatchSnapshot(request);
    response.json(
      await listDeliveries(context, snapshot, parseInput(listQuerySchema, request.query)),
    );
  });

  return router;
}
