import { HttpError } from './errors.js';

/** Sends an email during a request, and turns an SMTP failure into a 503 that invites a retry. */
export async function sendEmail({ mailer, logger }, email) {
  try {
    await mailer.sendEmail(email);
  } catch (error) {
    // The message of an SMTP error can quote the recipient.
    logger.error({ code: error.code, responseCode: error.responseCode }, 'Sending an email failed');
    throw new HttpError(
      503,
      'email_unavailable',
      "We couldn't send the email. Try again in a moment.",
    );
  }
}
