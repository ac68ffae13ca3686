import { openSettings } from "expo-linking";

export type PermissionHelp = {
  instructions: string;
  openSettings?: () => void;
};

/** Tells the user how to grant a permission that they denied. */
export function getPermissionHelp(deviceName: string): PermissionHelp {
  return {
    instructions: `Allow Lotwright to use the ${deviceName} in Settings.`,
    openSettings,
  };
}
