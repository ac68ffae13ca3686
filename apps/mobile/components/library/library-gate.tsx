import type { ReactNode } from "react";

import { UnavailableScreen } from "@/components/layout/unavailable-screen";
import { usePermission } from "@/lib/session/hooks";
import { useCompanyScopeStatus } from "@/lib/sync/hooks";

/** Renders `children` once the library is on the device, if the role may see it. */
export function LibraryGate({ children }: { children: ReactNode }): ReactNode {
  const canManage = usePermission("library.manage");
  const status = useCompanyScopeStatus();
  if (!canManage) return <UnavailableScreen reason="forbidden" />;
  return status === "ready" ? children : <UnavailableScreen reason={status} />;
}
