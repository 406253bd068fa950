export const SUBSCRIPTION_STYLES = {
  trial: {
    label: 'Trial',
    tone: 'info',
    meaning: 'Every feature is on. Families can link, track and get alerts.',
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
