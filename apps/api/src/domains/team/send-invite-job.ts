import {
  INVITE_LIFETIME_DAYS,
  type Member,
} from "@lotwright/core/entities/member";
import { ROLE_DESCRIPTIONS, ROLE_LABELS } from "@lotwright/core/permissions";
import { CompanyReader } from "@/api/db/company-reader";
import { runWrite } from "@/api/db/run-write";
import { sendLinkMail } from "@/api/domains/accounts/link-mail";
import type { Job } from "@/api/jobs/job";
import type { Services } from "@/api/services";
import { MailError } from "@/api/services/mail/mail-service";

import { createInviteToken } from "./invite-tokens";

async function deliverInvite(
  services: Services,
  { email, role }: Member,
  companyName: string,
  token: string,
): Promise<Pick<Member, "inviteSentAt" | "inviteError">> {
  try {
    await sendLinkMail(services, {
      to: email,
      subject: `Join ${companyName} on Lotwright`,
      body: `${companyName} has invited you to its team. Your role is ${ROLE_LABELS[role]}: ${ROLE_DESCRIPTIONS[role]}`,
      buttonLabel: "Accept invite",
      path: `/invite?token=${token}`,
      footer: `This link works once, for ${INVITE_LIFETIME_DAYS} days. If you did not expect it, ignore this email.`,
    });
    return { inviteSentAt: new Date().toISOString(), inviteError: null };
  } catch (error) {
    services.logger.warn({ err: error }, "Invite delivery failed");
    return {
      inviteSentAt: null,
      inviteError:
        error instanceof MailError
          ? error.message
          : "The email could not be sent",
    };
  }
}

/** Creates the token here, so that the job queue never stores one. */
export const sendInviteJob: Job<{ companyId: string; memberId: string }> = {
  name: "send_invite",
  async run(context, { companyId, memberId }) {
    const { database } = context;
    const author = { companyId, memberId: null };
    const company = await new CompanyReader(database, companyId).findRow(
      "company",
      companyId,
    );
    if (!company) return;

    // Under the company's lock, so that a concurrent revocation covers the token.
    const invite = await runWrite(database, author, async writer => {
      const member = await writer.getRow("member", memberId);
      if (member.status !== "invited") return null;
      return {
        member,
        token: await createInviteToken(writer.database, memberId),
      };
    });
    if (!invite) return;

    const outcome = await deliverInvite(
      context,
      invite.member,
      company.name,
      invite.token,
    );
    await runWrite(database, author, async writer =>
      writer.updateRow(
        "member",
        await writer.getRow("member", memberId),
        outcome,
      ),
    );
  },
};
