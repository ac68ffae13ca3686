import { z } from "zod";

import { companyFieldsSchema, companySchema } from "../entities/company";
import { memberSchema } from "../entities/member";
import { signingKeySchema } from "../signed-url";
import { createTextSchema } from "../text";
import {
  createPatchResultSchema,
  createPatchSchema,
  defineRoute,
} from "./base";

const EMAIL_MESSAGE = "Enter an email address such as you@company.com";

export const emailSchema = z
  .string(EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(254, EMAIL_MESSAGE)
  .regex(z.regexes.email, EMAIL_MESSAGE);

const passwordSchema = z
  .string("Enter your password")
  .max(200, "A password can have up to 200 characters");

export const loginSchema = z.object({
  email: emailSchema,
  password: passwordSchema.min(1, "Enter your password"),
});

export const signupSchema = z.object({
  name: createTextSchema("Your name", 80).trim().min(1, "Enter your name"),
  companyName: companyFieldsSchema.shape.name,
  email: emailSchema,
  password: passwordSchema.min(8, "Use at least 8 characters"),
});

export const linkTokenSchema = z.object({ token: z.string().max(200) });
export const profileSchema = signupSchema.pick({ name: true });
export const forgotPasswordSchema = loginSchema.pick({ email: true });
export const newPasswordSchema = signupSchema.pick({ password: true });
export const passwordConfirmationSchema = loginSchema.pick({ password: true });
export const changePasswordSchema = z.object({
  currentPassword: loginSchema.shape.password,
  newPassword: signupSchema.shape.password,
});

export const sessionSchema = z.object({
  token: z.string(),
  signingKey: signingKeySchema,
  member: memberSchema,
});
export type Session = z.infer<typeof sessionSchema>;

export const authContract = {
  signup: defineRoute("POST", "/auth/signup", {
    permission: "public",
    summary: "Create a company and its first administrator",
  })
    .input(signupSchema)
    .output(sessionSchema),
  login: defineRoute("POST", "/auth/login", {
    permission: "public",
    summary: "Start a session",
  })
    .input(loginSchema)
    .output(sessionSchema),
  requestPasswordReset: defineRoute("POST", "/auth/forgot-password", {
    permission: "public",
    summary: "Mail a reset link; the response is the same for any address",
  })
    .input(forgotPasswordSchema)
    .output(z.object({})),
  resetPassword: defineRoute("POST", "/auth/reset-password", {
    permission: "public",
    summary: "Set a password with a mailed token, ending all other sessions",
  })
    .input(linkTokenSchema.extend(newPasswordSchema.shape))
    .output(sessionSchema),
  logout: defineRoute("POST", "/auth/logout", {
    permission: "company.read",
    summary: "End the current session",
  }).output(z.object({})),
};

export const accountContract = {
  update: defineRoute("PATCH", "/account", {
    permission: "company.read",
    summary: "Change the caller's name",
  })
    .input(profileSchema)
    .output(memberSchema),
  changePassword: defineRoute("POST", "/account/password", {
    permission: "company.read",
    summary: "Change the caller's password, ending their other sessions",
  })
    .input(changePasswordSchema)
    .output(z.object({})),
  delete: defineRoute("POST", "/account/delete", {
    permission: "company.read",
    summary:
      "Delete the caller's account, unless they are the sole administrator",
  })
    .input(passwordConfirmationSchema)
    .output(z.object({})),
  deleteCompany: defineRoute("POST", "/company/delete", {
    permission: "company.manage",
    summary:
      "Permanently delete the company with its accounts, rows and photos",
  })
    .input(passwordConfirmationSchema)
    .output(z.object({})),
};

export const companyContract = {
  get: defineRoute("GET", "/company", {
    permission: "company.read",
    summary: "Get the caller's company",
  }).output(companySchema),
  update: defineRoute("PATCH", "/company", {
    permission: "company.manage",
    summary: "Update the caller's company",
  })
    .input(createPatchSchema(companyFieldsSchema).omit({ id: true }).partial())
    .output(createPatchResultSchema(companySchema)),
};
