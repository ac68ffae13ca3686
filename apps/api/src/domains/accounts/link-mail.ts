import { html } from "hono/html";

import { createApiError } from "@lotwright/core/errors";
import type { Services } from "@/api/services";
import type { MailService } from "@/api/services/mail/mail-service";

type LinkMail = {
  to: string;
  subject: string;
  body: string;
  buttonLabel: string;
  /** The link's path and query under PUBLIC_URL. */
  path: string;
  footer: string;
};

/** Throws NOT_CONFIGURED if the server has no mail service. */
export function requireMailService({ mail }: Services): MailService {
  if (!mail)
    throw createApiError(
      "NOT_CONFIGURED",
      "Email is not set up on your server",
    );
  return mail;
}

async function renderHtml(
  { subject, body, buttonLabel, footer }: LinkMail,
  url: string,
): Promise<string> {
  const markup = await html`<!DOCTYPE html>
<html lang="en">
  <head><meta name="viewport" content="width=device-width"></head>
  <body style="margin:0;padding:24px;background:#f7fafd;color:#0e1b2f;font:15px/1.5 Inter,Arial,sans-serif">
    <div style="max-width:480px;margin:auto;background:#fff;border:1px solid #d8e4ee;border-radius:18px;overflow:hidden">
      <div style="padding:18px 28px;background:#0b3f84;color:#fff;font-size:20px;font-weight:800">Lotwright</div>
      <div style="padding:28px">
        <h1 style="margin:0;font-size:20px">${subject}</h1>
        <p>${body}</p>
        <p style="margin:24px 0"><a href="${url}" style="display:inline-block;padding:12px 24px;border-radius:24px;background:#136ec3;color:#fff;font-weight:600;text-decoration:none">${buttonLabel}</a></p>
        <p style="margin:0;color:#546578;font-size:13px">${footer}</p>
      </div>
    </div>
  </body>
</html>`;
  return markup.toString();
}

export async function sendLinkMail(
  services: Services,
  mail: LinkMail,
): Promise<void> {
  const { to, subject, body, buttonLabel, path, footer } = mail;
  const url = `${services.settings.PUBLIC_URL}${path}`;
  await requireMailService(services).sendMessage({
    to,
    subject,
    text: `${body}\n\n${buttonLabel}:\n${url}\n\n${footer}\n`,
    html: await renderHtml(mail, url),
  });
}
