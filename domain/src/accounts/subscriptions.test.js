import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { SUBSCRIPTION_STATES } from '../common/index.js';
import { canAcceptLinks, canServeLinkedUsers } from './subscriptions.js';

function filterStates(predicate) {
  return SUBSCRIPTION_STATES.filter((subscriptionState) => predicate({ subscriptionState }));
}

describe('subscription rules', () => {
  it('accept new links only in trial and active', () => {
    assert.deepEqual(filterStates(canAcceptLinks), ['trial', 'active']);
  });

  it('serve linked users in every state but ended', () => {
    assert.deepEqual(filterStates(canServeLinkedUsers), ['trial', 'active', 'past_due']);
  });
});
