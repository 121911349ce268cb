import {
  pino,
  type DestinationStream,
  type LevelWithSilent,
  type Logger,
} from 'pino';

interface LoggedError {
  type: string;
  message: string;
  stack?: string;
  code?: unknown;
  cause?: LoggedError;
}

/** Keeps only these fields, because a PostgreSQL error's detail quotes row values such as phone numbers. */
function serializeError(error: unknown): LoggedError {
  if (!(error instanceof Error)) {
    return { type: typeof error, message: String(error) };
  }
  return {
    type: error.name,
    message: error.message,
    stack: error.stack,
    code: 'code' in error ? error.code : undefined,
    cause: error.cause ? serializeError(error.cause) : undefined,
  };
}

export function createLogger(
  level: LevelWithSilent,
  destination?: DestinationStream
): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

/** The lines of many requests share one write. Only SIGKILL loses any, and those of at most 100 ms. */
export function createBufferedStdout(): DestinationStream {
  const stdout = pino.destination({
    sync: true,
    minLength: 4096,
    periodicFlush: 100,
  });
  process.once('exit', () => stdout.flushSync());
  return stdout;
}
