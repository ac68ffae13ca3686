import type { ReactNode } from "react";

/** The link is already open in the phone app. */
export function OpenAppButton(_props: { token: string }): ReactNode {
  return null;
}
