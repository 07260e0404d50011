import compression from 'compression';
import express, { json, type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import sql from 'sql-template-tag';
import { appointmentCollection } from '@domain/appointment';
import { recurringReminderCollection } from '@domain/recurringReminder';
import type { ServerContext } from './context';
import { appointmentStore } from './db/appointments';
import { recurringReminderStore } from './db/recurringReminders';
import { NotFoundError } from './errors';
import { identifyCaller } from './http/authentication';
import { handleErrors } from './http/errorHandler';
import { getAddressKey, getCallerKey, limitRequestsPerMinute } from './http/rateLimits';
import { logRequests } from './http/requestLog';
import { createAuthRouter } from './routes/auth';
import { createCalendarRouter } from './routes/calendar';
import { createCollectionRouter } from './routes/collection';
import { createHealthRecordRouter } from './routes/healthRecords';
import { createHorseRouter } from './routes/horses';
import { createLegalPagesRouter } from './routes/legalPages';
import { createMeRouter } from './routes/me';
import { createPasswordRouter } from './routes/passwords';
import { createTrainingSessionRouter } from './routes/trainingSessions';
import { createWebAppRouter } from './routes/webApp';

export interface AppOptions {
  /** Omitted in production, where the web app and the API share an origin. */
  corsHandler?: RequestHandler;
}

const setSecurityHeaders = helmet({
  contentSecurityPolicy: {
    directives: {
      // The photo picker and the resizer exchange blob: URLs.
      connectSrc: ["'self'", 'blob:'],
      fontSrc: ["'self'"],
      imgSrc: ["'self'", 'data:', 'blob:'],
      // react-native-web injects its style sheet at run time.
      styleSrc: ["'self'", "'unsafe-inline'"],
      // Every source is same-origin, and the upgrade would break plain HTTP on a local network.
      upgradeInsecureRequests: null,
    },
  },
});

const disableCaching: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  next();
};

export function createApp(context: ServerContext, options: AppOptions): Express {
  const { config, db, logger } = context;
  const app = express();
  app.set('trust proxy', config.TRUST_PROXY);
  app.set('etag', false);

  app.use(logRequests(logger), setSecurityHeaders, compression());
  if (options.corsHandler) app.use(options.corsHandler);

  app.get('/', (_request, response) => response.redirect('/app'));
  app.use('/app', createWebAppRouter(config.WEB_DIRECTORY));

  app.use(disableCaching);
  app.get('/healthz', async (_request, response) => {
    await db.query(sql`SELECT 1`);
    response.json({ status: 'ok' });
  });

  app.use(identifyCaller(db), limitRequestsPerMinute(config.RATE_LIMIT_PER_MINUTE, getCallerKey));
  app.post(
    ['/auth/signup', '/auth/signin', '/auth/password', '/auth/forgot', '/auth/reset'],
    limitRequestsPerMinute(config.AUTH_RATE_LIMIT_PER_MINUTE, getAddressKey),
  );
  app.use(json({ limit: '64kb', strict: false }));

  app.use('/auth', createAuthRouter(context), createPasswordRouter(context));
  app.use('/me', createMeRouter(context));
  app.use('/horses', createHorseRouter(db));
  app.use('/appointments', createCollectionRouter(db, appointmentCollection, appointmentStore));
  app.use(
    '/reminders',
    createCollectionRouter(db, recurringReminderCollection, recurringReminderStore),
  );
  app.use('/calendar', createCalendarRouter(db));
  app.use('/health-records', createHealthRecordRouter(db));
  app.use('/training-sessions', createTrainingSessionRouter(db));

  app.use(createLegalPagesRouter(config.SUPPORT_EMAIL));

  app.use(() => {
    throw new NotFoundError();
  });
  app.use(handleErrors(logger));
  return app;
}
