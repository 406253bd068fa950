/** A PushGateway that records sent pushes. `resultByToken` makes a token fail with that result. */
export function createFakePushGateway({ onPush } = {}) {
  const gateway = {
    registrations: [],
    pushes: [],
    resultByToken: new Map(),

    async register(userId, token, options) {
      gateway.registrations.push({ userId, token, ...options });
    },

    async send(userId, title, body, options) {
      const result = gateway.resultByToken.get(options.token) ?? 'sent';
      if (result === 'sent') {
        const push = { userId, title, body, ...options };
        gateway.pushes.push(push);
        onPush?.(push);
      }
      return result;
    },
  };
  return gateway;
}
