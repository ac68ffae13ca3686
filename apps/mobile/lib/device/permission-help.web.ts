import type { PermissionHelp } from "./permission-help";

export function getPermissionHelp(deviceName: string): PermissionHelp {
  return {
    instructions: `Open the site settings beside the address bar, allow the ${deviceName}, then reload.`,
  };
}
