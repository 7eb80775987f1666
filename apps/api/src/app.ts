import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Dependencies } from './dependencies';
import { createErrorHandler, rejectUnknownRoute } from './http/errorHandler';
import { createRequestLogger } from './http/requestLogger';
import type { Route } from './http/route';
import { authenticateRequest } from './modules/auth/session.service';

export function createApp(dependencies: Dependencies, routes: Route[]): Express {
  const { config, logger } = dependencies;
  const app = express();
  app.set('trust proxy', config.TRUSTED_PROXY_COUNT);
  app.set('etag', false);
  app.use(createRequestLogger(logger), helmet());
  if (config.CORS_ORIGIN) app.use(cors({ origin: config.CORS_ORIGIN, maxAge: 3600 }));

  for (const route of routes) {
    app[route.definition.method](route.definition.path, (request, response) =>
      route.handle({ dependencies, request, response }, authenticateRequest),
    );
  }

  app.use(rejectUnknownRoute, createErrorHandler(logger));
  return app;
}
