import { HttpError } from '../http/errors.js';
import { parseInput } from '../http/parseInput.js';

/**
 * Handles a socket event with a parsed payload, and acknowledges it with `{ ok }` if the client
 * asked for that. A refusal adds its `code` and `message`.
 */
export function handleSocketEvent({ socket, logger }, eventName, schema, handler) {
  socket.on(eventName, async (...eventArguments) => {
    const callback = eventArguments.find((argument) => typeof argument === 'function');
    try {
      await handler(parseInput(schema, eventArguments[0]));
      callback?.({ ok: true });
    } catch (error) {
      if (error instanceof HttpError) {
        callback?.({ ok: false, code: error.code, message: error.message });
      } else {
        logger.error({ error, eventName }, 'Socket event failed');
        callback?.({ ok: false, code: 'server_error' });
      }
    }
  });
}
