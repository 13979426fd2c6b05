/** The SMTP server or the SMS gateway refused the recipient permanently, so a retry cannot succeed. */
export class UndeliverableError extends Error {}
