import { z } from "zod";

export const roleSchema = z.enum(["admin", "cataloger", "photographer"]);
export type Role = z.infer<typeof roleSchema>;

export const ROLE_LABELS: Record<Role, string> = {
  admin: "Administrator",
  cataloger: "Cataloger",
  photographer: "Photographer",
};

export const ROLE_DESCRIPTIONS: Record<Role, string> = {
  admin: "Manages the team, auctions and imports, and does all other work.",
  cataloger: "Writes and approves lots, uses AI and the library, and exports.",
  photographer: "Takes and edits photos, and creates lots by number.",
};

const ALL_ROLES: Role[] = roleSchema.options;
const CATALOG_ROLES: Role[] = ["admin", "cataloger"];
const ADMIN_ROLES: Role[] = ["admin"];

const ROLES_BY_PERMISSION = {
  "company.read": ALL_ROLES,
  "company.manage": ADMIN_ROLES,
  "auction.manage": ADMIN_ROLES,
  "auction.edit": CATALOG_ROLES,
  "auction.export": CATALOG_ROLES,
  "lot.create": ALL_ROLES,
  "lot.edit": CATALOG_ROLES,
  "photo.edit": ALL_ROLES,
  "pickList.edit": ALL_ROLES,
  "consigner.edit": CATALOG_ROLES,
  "library.manage": CATALOG_ROLES,
  "confidential.read": CATALOG_ROLES,
} satisfies Record<string, Role[]>;

export type Permission = keyof typeof ROLES_BY_PERMISSION;

export function hasPermission(role: Role, permission: Permission): boolean {
  return ROLES_BY_PERMISSION[permission].includes(role);
}

/** Lot fields that are writable without the "lot.edit" permission. */
const UNRESTRICTED_LOT_FIELDS = {
  create: ["id", "auctionId", "lotNumber", "fallbackLotNumber"],
  update: ["id", "baseVersion", "renumberedFrom"],
};

export function canWriteLotFields(
  role: Role,
  operation: "create" | "update",
  input: object,
): boolean {
  return (
    hasPermission(role, "lot.edit") ||
    Object.keys(input).every(field =>
      UNRESTRICTED_LOT_FIELDS[operation].includes(field),
    )
  );
}

/** Values sent in place of these fields without "confidential.read". */
const REDACTED_VALUES = new Map<string, unknown>([
  ["reserve", null],
  ["commissionPct", null],
  ["bidderName", ""],
  ["note", ""],
]);

/** Redacts confidential fields at any depth of a JSON response. */
export function redactResponse(role: Role, value: unknown): unknown {
  if (hasPermission(role, "confidential.read")) return value;
  if (Array.isArray(value))
    return value.map(item => redactResponse(role, item));
  if (value?.constructor !== Object) return value;
  return Object.fromEntries(
    Object.entries(value).map(([field, fieldValue]) => [
      field,
      REDACTED_VALUES.has(field)
        ? REDACTED_VALUES.get(field)
        : redactResponse(role, fieldValue),
    ]),
  );
}
