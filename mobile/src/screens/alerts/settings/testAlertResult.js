function findPushObstacle({ isPushed }, { permission, status }) {
  if (!permission?.isGranted) return 'Notifications are off for Ridebell on this phone.';
  if (status === 'unavailable') return "This version of the app can't get notifications here.";
  if (status !== 'registered') {
    return "This phone isn't set up for notifications yet. Try again in a minute.";
  }
  return isPushed ? null : "Your provider's Ridebell server doesn't send notifications.";
}

/** Returns the Banner props for a test alert, given the result of `usePushRegistration` at that time. */
export function describeTestResult(testAlert, pushRegistration) {
  const obstacle = findPushObstacle(testAlert, pushRegistration);
  if (obstacle) return { tone: 'accent', title: 'Shown in the app only', message: obstacle };
  return {
    tone: 'success',
    title: 'A notification is on its way',
    message: "If it doesn't appear within a minute, check Do Not Disturb or Focus.",
  };
}
