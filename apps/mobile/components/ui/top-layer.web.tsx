import type { ReactNode } from "react";
import { createPortal } from "react-dom";

export function TopLayer({ children }: { children: ReactNode }): ReactNode {
  return createPortal(
    <div className="inset-x-0 bottom-0 z-10 web:fixed">{children}</div>,
    document.body,
  );
}
