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

const emailSchema = z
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

const sessionSchema = z.object({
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
  logout: defineRoute("POST", "/auth/logout", {
    permission: "company.read",
    summary: "End the current session",
  }).output(z.object({})),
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
