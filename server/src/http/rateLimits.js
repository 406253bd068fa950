import { hash } from 'node:crypto';
import { MINUTE_MS } from '@ridebell/domain';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { HttpError } from './errors.js';

const WINDOW_MINUTES = 15;
const ATTEMPTS_PER_ACCOUNT = 10;
// Everyone at a school can share one IP address.
const ATTEMPTS_PER_IP_ADDRESS = 300;

// Emails and IP addresses are personal data, so only their hashes are stored.
function hashKey(key) {
  return hash('sha256', String(key));
}

function refundPoint(limiter, key) {
  return limiter.reward(hashKey(key));
}

async function consumePoint(limiter, key) {
  try {
    await limiter.consume(hashKey(key));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    // A refused attempt did not fail. Counting it would let a burst of valid ones lock the account.
    await refundPoint(limiter, key);
    const retryMinutes = Math.ceil(rejection.msBeforeNext / MINUTE_MS);
    const message = `Too many attempts: the limit is ${limiter.points} per ${WINDOW_MINUTES} minutes. Try again in ${retryMinutes} min.`;
    throw new HttpError(429, 'rate_limited', message);
  }
}

function createRateLimit(database, name) {
  const createLimiter = (scope, points) =>
    new RateLimiterPostgres({
      storeClient: database.$client,
      storeType: 'pool',
      tableName: 'rate_limit_counters',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: `${name}:${scope}`,
      points,
      duration: WINDOW_MINUTES * 60,
    });
  const accountLimiter = createLimiter('account', ATTEMPTS_PER_ACCOUNT);
  const ipAddressLimiter = createLimiter('ip', ATTEMPTS_PER_IP_ADDRESS);

  async function countAttempt({ account, ipAddress }) {
    // The IP address comes first, so that one past its limit can't lock more accounts.
    await consumePoint(ipAddressLimiter, ipAddress);
    await consumePoint(accountLimiter, account);
  }

  return {
    countAttempt,

    /** Counts an attempt without a limit per IP address. */
    countAccountAttempt: (account) => consumePoint(accountLimiter, account),

    /** Runs `attempt` and counts it only if it throws. Counting first also limits parallel attempts. */
    async limitFailures(caller, attempt) {
      await countAttempt(caller);
      const result = await attempt();
      await refundPoint(accountLimiter, caller.account);
      await refundPoint(ipAddressLimiter, caller.ipAddress);
      return result;
    },
  };
}

/** The counters are in PostgreSQL, so the limits hold across server processes. */
export function createRateLimits(database) {
  return {
    passwordCheck: createRateLimit(database, 'password_check'),
    codeRequest: createRateLimit(database, 'code_request'),
    codeCheck: createRateLimit(database, 'code_check'),
    inviteCode: createRateLimit(database, 'invite_code'),
    invitationEmail: createRateLimit(database, 'invitation_email'),
  };
}
