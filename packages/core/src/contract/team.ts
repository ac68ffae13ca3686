import { z } from "zod";

import { memberSchema } from "../entities/member";
import { roleSchema } from "../permissions";
import {
  emailSchema,
  linkTokenSchema,
  sessionSchema,
  signupSchema,
} from "./accounts";
import {
  createListSchema,
  defineRoute,
  idInputSchema,
  listInputSchema,
} from "./base";

export const inviteSchema = z.object({ email: emailSchema, role: roleSchema });
export const inviteeSchema = signupSchema.pick({ name: true, password: true });

const invitePreviewSchema = z.object({
  companyName: z.string(),
  email: z.string(),
  role: roleSchema,
  ownCompany: z
    .object({ name: z.string(), hasContent: z.boolean() })
    .nullable()
    .describe("The invitee's one-person company, which accepting deletes."),
});
export type InvitePreview = z.infer<typeof invitePreviewSchema>;

export const teamContract = {
  listMembers: defineRoute("GET", "/members", {
    permission: "company.manage",
    summary: "List active, invited and removed members",
  })
    .input(listInputSchema)
    .output(createListSchema(memberSchema)),
  inviteMember: defineRoute("POST", "/members", {
    permission: "company.manage",
    summary: "Mail an invite; the outcome shows in inviteSentAt or inviteError",
  })
    .input(inviteSchema)
    .output(memberSchema),
  resendInvite: defineRoute("POST", "/members/{id}/resend", {
    permission: "company.manage",
    summary: "Mail a new invite link, which invalidates the earlier one",
  })
    .input(idInputSchema)
    .output(memberSchema),
  changeRole: defineRoute("PATCH", "/members/{id}", {
    permission: "company.manage",
    summary: "Change a member's role",
  })
    .input(idInputSchema.extend({ role: roleSchema }))
    .output(memberSchema),
  removeMember: defineRoute("DELETE", "/members/{id}", {
    permission: "company.manage",
    summary: "Remove a member, or revoke their invite",
  })
    .input(idInputSchema)
    .output(memberSchema),
  previewInvite: defineRoute("POST", "/auth/preview-invite", {
    permission: "public",
    summary: "Get the company and role of an invite",
  })
    .input(linkTokenSchema)
    .output(invitePreviewSchema),
  acceptInvite: defineRoute("POST", "/auth/accept-invite", {
    permission: "public",
    summary: "Create the invited member's account",
  })
    .input(
      linkTokenSchema.extend({
        ...inviteeSchema.shape,
        deleteOwnCompany: z
          .boolean()
          .optional()
          .describe("Required if the preview's ownCompany has content."),
      }),
    )
    .output(sessionSchema),
};
