import type { ReactNode } from "react";

/** Shows `children` above dialogs. On a phone, following the PortalHost is enough. */
export function TopLayer({ children }: { children: ReactNode }): ReactNode {
  return children;
}
