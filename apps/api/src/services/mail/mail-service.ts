export type MailMessage = {
  to: string;
  subject: string;
  text: string;
  html: string;
};

export type MailService = {
  /** Resolves once the mail server has accepted `message`. */
  sendMessage(message: MailMessage): Promise<void>;
};

/** A delivery failure whose message is fit to show to an administrator. */
export class MailError extends Error {}
