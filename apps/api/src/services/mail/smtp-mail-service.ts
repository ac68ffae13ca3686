import { createTransport } from "nodemailer";

import { MailError, type MailService } from "./mail-service";

const TIMEOUT_MS = 20_000;

const MESSAGES_BY_ERROR_CODE: Record<string, string> = {
  EAUTH: "The mail server did not accept Lotwright's login",
  EENVELOPE: "The mail server refused this address",
  EMESSAGE: "The mail server refused the message",
};

export function createSmtpMailService(url: string, from: string): MailService {
  const transport = createTransport({
    url,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async sendMessage(message) {
      await transport
        .sendMail({ ...message, from })
        .catch((cause: NodeJS.ErrnoException) => {
          throw new MailError(
            MESSAGES_BY_ERROR_CODE[cause.code ?? ""] ??
              "The mail server could not be reached",
            { cause },
          );
        });
    },
  };
}
