export const SERVICE_UNAVAILABLE_MESSAGE = 'Service unavailable from provider';

export function canAcceptLinks({ subscriptionState }) {
  return subscriptionState === 'trial' || subscriptionState === 'active';
}

export function canServeLinkedUsers({ subscriptionState }) {
  return subscriptionState !== 'ended';
}
