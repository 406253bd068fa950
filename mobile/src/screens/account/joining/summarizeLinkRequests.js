const PENDING_SUMMARY = {
  icon: 'hourglass',
  tone: 'accent',
  title: 'Waiting for approval',
  message: 'Your provider checks every request. Your trips appear here as soon as they approve.',
  actionLabel: 'Ask for another rider',
  actionVariant: 'secondary',
};

const DECLINED_SUMMARY = {
  icon: 'close-circle',
  tone: 'danger',
  title: 'Request declined',
  message: "Check the rider's name with your provider, then ask again.",
  actionLabel: 'Ask again',
  actionVariant: 'primary',
};

/** Describes the user's link requests, of which there is at least one. */
export function summarizeLinkRequests(linkRequests) {
  return linkRequests.some(({ status }) => status === 'pending')
    ? PENDING_SUMMARY
    : DECLINED_SUMMARY;
}
