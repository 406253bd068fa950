/** A mailer that records emails. Set `isFailing` to simulate an SMTP outage. */
export function createFakeMailer({ onEmail } = {}) {
  const mailer = {
    emails: [],
    isFailing: false,

    async sendEmail(email) {
      if (mailer.isFailing) throw new Error('Simulated SMTP failure');
      mailer.emails.push(email);
      onEmail?.(email);
    },
  };
  return mailer;
}
