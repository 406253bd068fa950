import { once } from 'node:events';
import { createServer } from 'node:net';

const DEFAULT_PORTS = { PORT: 3000, METRO_PORT: 8081, PREVIEW_PORT: 8082 };
const MAX_PORT = 65535;

/** Returns the port that the environment variable `name` sets. Throws if it is invalid or in use. */
export async function readAvailablePort(name) {
  const port = Number(process.env[name] || DEFAULT_PORTS[name]);
  if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) {
    throw new Error(
      `Invalid ${name} "${process.env[name]}": expected an integer from 1 to ${MAX_PORT}`,
    );
  }

  const server = createServer().listen(port);
  try {
    await once(server, 'listening');
  } catch (error) {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new Error(
      `Port ${port} is in use. Stop the program that uses it, or set ${name} in the environment or in .env.`,
    );
  }
  await once(server.close(), 'close');
  return port;
}
