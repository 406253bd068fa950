import { z } from 'zod';

function createIntegerVariable(min, max) {
  const message = `expected an integer from ${min} to ${max}`;
  return z.coerce.number(message).int(message).min(min, message).max(max, message);
}

function createUrlVariable(protocol, example) {
  return z.url({ protocol, error: `expected an address such as ${example}` });
}

function createPatternVariable(pattern, message) {
  return z.string(message).regex(pattern, message);
}

const environmentSchema = z.object({
  // A connection string for a Unix socket has no host, so it is not a valid URL.
  DATABASE_URL: createPatternVariable(
    /^postgres(ql)?:\/\//,
    'expected an address such as postgres://user:password@host/database',
  ),
  SMTP_URL: createUrlVariable(/^smtps?$/, 'smtps://user:password@host'),
  MAIL_FROM: createPatternVariable(
    /.@./,
    'expected the sender of emails, such as alerts@example.com',
  ),
  PORT: createIntegerVariable(0, 65535).default(3000),
  HOST: z.string().optional(),
  PUSH_RELAY_URL: createUrlVariable(/^https?$/, 'http://relay.internal:8088').optional(),
  IOS_BUNDLE_ID: z.string().default('app.ridebell'),
  IOS_PUSH_ENVIRONMENT: z.enum(['production', 'development']).default('production'),
  TRUST_PROXY: createIntegerVariable(0, 10).default(0),
  SOCKET_ADAPTER: z.literal('postgres', 'expected "postgres" or no value').optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

function parseEnvironment(schema, environment) {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables);
  if (result.success) return result.data;
  const messages = result.error.issues.map(({ path: [name], message }) => {
    if (!variables[name]) return `Missing ${name}: ${message}`;
    // A URL can hold a password, so its value is not repeated.
    return name.endsWith('_URL')
      ? `Invalid ${name}: ${message}`
      : `Invalid ${name} "${variables[name]}": ${message}`;
  });
  throw new Error(messages.join('\n'));
}

export function readDatabaseUrl(environment) {
  return parseEnvironment(environmentSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}

export function readConfig(environment) {
  const variables = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    port: variables.PORT,
    host: variables.HOST,
    pushRelayUrl: variables.PUSH_RELAY_URL,
    iosBundleId: variables.IOS_BUNDLE_ID,
    iosPushEnvironment: variables.IOS_PUSH_ENVIRONMENT,
    trustProxy: variables.TRUST_PROXY,
    socketAdapter: variables.SOCKET_ADAPTER,
    logLevel: variables.LOG_LEVEL,
    corsOrigins: [],
  };
}
