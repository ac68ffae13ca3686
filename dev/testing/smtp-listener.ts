import { EventEmitter, once } from "node:events";
import type { AddressInfo } from "node:net";
import { buffer } from "node:stream/consumers";

import PostalMime, { type Email } from "postal-mime";
import { SMTPServer } from "smtp-server";

export const REJECTED_RECIPIENT = "rejected@example.com";

type LinkMessage = Email & { path: string; token: string | null };

type SmtpListener = {
  environment: Record<string, string>;
  /** Waits for the next unread message to `recipient`. */
  takeMessage(recipient: string): Promise<LinkMessage>;
  close(): void;
};

/** Starts a real SMTP server on loopback, which refuses only REJECTED_RECIPIENT. */
export async function startSmtpListener(): Promise<SmtpListener> {
  const unreadMessages = new Set<Email>();
  const emitter = new EventEmitter();
  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, callback) =>
      callback(
        address === REJECTED_RECIPIENT
          ? new Error("No such mailbox")
          : undefined,
      ),
    async onData(stream, _session, callback) {
      unreadMessages.add(await PostalMime.parse(await buffer(stream)));
      emitter.emit("message");
      callback();
    },
  });
  await once(smtpServer.listen(0, "127.0.0.1"), "listening");
  const { port } = smtpServer.server.address() as AddressInfo;

  async function takeMessage(recipient: string): Promise<LinkMessage> {
    const message = [...unreadMessages].find(
      ({ to }) => to?.[0]?.address === recipient,
    );
    if (!message) {
      await once(emitter, "message");
      return takeMessage(recipient);
    }
    unreadMessages.delete(message);
    const link = new URL(message.text?.match(/^https:\S+/m)?.[0] ?? "");
    return {
      ...message,
      path: link.pathname + link.search,
      token: link.searchParams.get("token"),
    };
  }

  return {
    environment: {
      SMTP_URL: `smtp://127.0.0.1:${port}`,
      MAIL_FROM: "Lotwright <lots@example.com>",
      PUBLIC_URL: "https://lots.example.com",
    },
    takeMessage,
    close: () => smtpServer.close(),
  };
}
