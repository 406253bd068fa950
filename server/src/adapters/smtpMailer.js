import { createTransport } from 'nodemailer';

// Shorter than the app's request timeout, so that the user sees the cause of a failure.
const SMTP_TIMEOUT_MS = 8000;

export function createSmtpMailer({ smtpUrl, mailFrom }) {
  const transportUrl = new URL(smtpUrl);
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    transportUrl.searchParams.set(option, SMTP_TIMEOUT_MS);
  }
  const transport = createTransport(transportUrl.href, { from: mailFrom });
  return {
    async sendEmail({ to, subject, text }) {
      await transport.sendMail({ to, subject, text });
    },
  };
}
