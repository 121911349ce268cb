import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import { MINUTE_MS, SERVER_TIME_HEADER } from '@komadome/core';
import Fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
} from 'fastify';
import { Server } from 'socket.io';
import { JOBS } from './jobs/jobList';
import { JobScheduler } from './jobs/JobScheduler';
import { LotChangeFeed } from './modules/lots/LotChangeFeed';
import { LotIndex } from './modules/lots/LotIndex';
import { authenticateSockets } from './realtime/authenticateSockets';
import { createEventPublisher } from './realtime/createEventPublisher';
import type { SocketServer } from './realtime/rooms';
import { registerPages } from './routes/pages/registerPages';
import { registerWebhook } from './routes/processor/registerWebhook';
import { registerApiRoutes } from './routes/registerApiRoutes';
import { registerOpenApi } from './routes/registerOpenApi';
import { sendError } from './routes/sendError';
import type { ServerContext, ServerDependencies } from './ServerContext';
import { ApiError } from './support/ApiError';
import { BackgroundTasks } from './support/BackgroundTasks';
import { syncLotIndex } from './workflows/lots/syncLotIndex';

const BODY_LIMIT_BYTES = 64 * 1024;
const SOCKET_MESSAGE_LIMIT_BYTES = 4 * 1024;
/** Above every id's own limit, so that the schema reports an id that is too long. */
const MAX_PARAM_LENGTH = 1000;

export interface KomadomeServer {
  /** Not listening yet. Closing it also stops the jobs and waits for background tasks. */
  app: FastifyInstance;
  socketServer: SocketServer;
  /** Not started yet. */
  jobScheduler: JobScheduler;
  context: ServerContext;
}

async function registerMiddleware(
  app: FastifyInstance,
  { config, clock }: ServerContext
): Promise<void> {
  if (config.corsOrigins.length > 0) {
    await app.register(cors, {
      origin: config.corsOrigins,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      exposedHeaders: [SERVER_TIME_HEADER],
      maxAge: 7200,
    });
  }
  if (config.requestsPerMinutePerIpAddress !== null) {
    await app.register(rateLimit, {
      global: false,
      // Only a refusal reports the limit.
      addHeadersOnExceeding: {
        'x-ratelimit-limit': false,
        'x-ratelimit-remaining': false,
        'x-ratelimit-reset': false,
      },
    });
    // An application-level hook runs before each route's authentication, so failed attempts count too.
    app.addHook(
      'onRequest',
      app.rateLimit({
        max: config.requestsPerMinutePerIpAddress,
        timeWindow: MINUTE_MS,
      })
    );
  }
  app.addHook('onSend', (_request, reply, payload, done) => {
    reply
      .header('cache-control', 'no-store')
      .header(SERVER_TIME_HEADER, clock.now().getTime());
    done(null, payload);
  });
  // The route pattern is logged instead of the URL, whose query can hold a position.
  app.addHook('onResponse', (request, reply, done) => {
    request.log.info(
      {
        method: request.method,
        route: request.routeOptions.url,
        statusCode: reply.statusCode,
        elapsedMs: Math.round(reply.elapsedTime),
      },
      'Request completed'
    );
    done();
  });
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) =>
    sendError(new ApiError('not_found'), request, reply)
  );
}

export async function createServer({
  logger,
  ...dependencies
}: ServerDependencies & {
  logger: FastifyBaseLogger;
}): Promise<KomadomeServer> {
  const { config } = dependencies;
  const app = Fastify({
    loggerInstance: logger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: BODY_LIMIT_BYTES,
    trustProxy:
      config.trustedProxies.length > 0 ? config.trustedProxies : false,
    routerOptions: { maxParamLength: MAX_PARAM_LENGTH },
    frameworkErrors: sendError,
  });
  const socketServer: SocketServer = new Server(app.server, {
    serveClient: false,
    maxHttpBufferSize: SOCKET_MESSAGE_LIMIT_BYTES,
    cors: { origin: config.corsOrigins },
  });
  const events = createEventPublisher(socketServer);
  const context: ServerContext = {
    ...dependencies,
    logger,
    events,
    backgroundTasks: new BackgroundTasks(logger),
    lotIndex: new LotIndex(events.publishLot),
    lotChangeFeed: new LotChangeFeed(dependencies.store),
  };
  await syncLotIndex(context);
  const jobScheduler = new JobScheduler(context, JOBS);
  authenticateSockets(context, socketServer);

  await registerMiddleware(app, context);
  await registerOpenApi(app, config.publicUrl);
  await app.register(async (scope) => registerApiRoutes(scope, context));
  await app.register(async (scope) => registerWebhook(scope, context));
  await app.register(registerPages, context);

  app.addHook('preClose', async () => {
    jobScheduler.stop();
    // Closing the transport, unlike disconnecting the socket, makes clients reconnect to another instance.
    socketServer.engine.close();
  });
  app.addHook('onClose', () => context.backgroundTasks.waitUntilIdle());
  return { app, socketServer, jobScheduler, context };
}
