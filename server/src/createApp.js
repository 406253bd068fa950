import { LIMITS } from '@ridebell/domain';
import cors from 'cors';
import express, { json } from 'express';
import helmet from 'helmet';
import { requireSession } from './access/middleware.js';
import { createAccountRouter, createSignInRouter } from './auth/routes.js';
import { createExportRouter } from './exports/routes.js';
import { createGuardianRouter } from './guardians/routes.js';
import { createErrorHandler, handleUnknownRoute } from './http/errorHandler.js';
import { createHealthRouter } from './http/healthRouter.js';
import { createRequestLogger } from './http/requestLogger.js';
import { createLinkRouter } from './links/routes.js';
import { createManifestRouter } from './manifests/routes.js';
import { createNotificationRouter } from './notifications/routes.js';
import { createOrganizationRouter } from './organizations/routes.js';
import { createPositionRouter } from './positions/routes.js';
import { createPinRouter } from './records/pinRoutes.js';
import { createRecordRouter } from './records/routes.js';
import { createRiderImportRouter } from './riderImport/routes.js';
import { createScheduleRouter } from './schedules/routes.js';
import { createTripEventRouter } from './tripEvents/routes.js';

const PUBLIC_ROUTER_FACTORIES = [createHealthRouter, createSignInRouter];

// Express tries routers in order, so the busiest come first.
const SESSION_ROUTER_FACTORIES = [
  createPositionRouter,
  createTripEventRouter,
  createNotificationRouter,
  createGuardianRouter,
  createManifestRouter,
  createScheduleRouter,
  createRecordRouter,
  createPinRouter,
  createRiderImportRouter,
  createExportRouter,
  createLinkRouter,
  createOrganizationRouter,
  createAccountRouter,
];

export function createApp(context) {
  const { config, logger } = context;
  const app = express();
  app.set('trust proxy', config.trustProxy);
  app.set('etag', false);
  app.use(createRequestLogger(logger));
  app.use(helmet());
  app.use(cors({ origin: config.corsOrigins }));
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });
  app.use(json({ limit: LIMITS.jsonBodyBytes }));
  app.use(PUBLIC_ROUTER_FACTORIES.map((createRouter) => createRouter(context)));
  app.use(requireSession(context));
  app.use(SESSION_ROUTER_FACTORIES.map((createRouter) => createRouter(context)));
  app.use(handleUnknownRoute);
  app.use(createErrorHandler(logger));
  return app;
}
