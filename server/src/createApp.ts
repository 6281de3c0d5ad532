import compression from 'compression';
import express, { type Express, type Request, type Response } from 'express';
import helmet from 'helmet';
import { pinoHttp } from 'pino-http';
import type { Dependencies } from './dependencies.ts';
import { createRouter } from './http/createRouter.ts';
import { createNotFoundError } from './http/errors.ts';
import { handleError } from './http/handleError.ts';
import { serializeError } from './logger.ts';
import { routes } from './routes.ts';

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.config.TRUSTED_PROXY_COUNT);
  app.set('etag', false);
  app.use(
    pinoHttp({
      logger: dependencies.logger,
      wrapSerializers: false,
      // Headers and query strings stay out of the log: they hold tokens and search text.
      serializers: {
        req: (request: Request) => ({ method: request.method, path: request.path }),
        res: (response: Response) => ({ status: response.statusCode }),
        err: serializeError,
      },
    }),
  );
  app.use(helmet());
  app.use(compression());
  app.use(createRouter(routes, dependencies));
  app.use(() => {
    throw createNotFoundError();
  });
  app.use(handleError);
  return app;
}
