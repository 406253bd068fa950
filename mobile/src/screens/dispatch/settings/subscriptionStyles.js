export const SUBSCRIPTION_STYLES = {
  trial: {
    label: 'Trial',
    tone: 'info',
    meaning:
      'Your trial includes every feature. Families can link, track their rides and get alerts.',
  },
  active: {
    label: 'Active',
    tone: 'success',
    meaning: 'Families can link, track and get alerts.',
  },
  past_due: {
    label: 'Past due',
    tone: 'accent',
    meaning: "Linked families still get tracking and alerts, but new ones can't link.",
  },
  ended: {
    label: 'Ended',
    tone: 'danger',
    meaning: 'Families get no tracking and no alerts. Your records and manifests are kept.',
  },
};
