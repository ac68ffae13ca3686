import { type ReactNode, useEffect } from "react";
import { useShallow } from "zustand/react/shallow";

import { Section } from "@/components/ui/card";
import { getEngine } from "@/lib/session/workspace";
import { useSyncState } from "@/lib/sync/hooks";
import { isRefusedChange } from "@/lib/sync/outbox-summary";

import { RefusalCard } from "./refusal-card";

export function AttentionSection(): ReactNode {
  const refusedChanges = useSyncState(
    useShallow(state => state.changes.filter(isRefusedChange)),
  );
  const hasRefusals = refusedChanges.length > 0;

  // A refused change can refer to a lot in any auction that the device keeps.
  useEffect(() => {
    if (!hasRefusals) return;
    const engine = getEngine();
    for (const scope of Object.keys(engine.replica.store.getState().cursors))
      void engine.openScope(scope);
  }, [hasRefusals]);

  if (!hasRefusals) return null;
  return (
    <Section title="Needs attention">
      {refusedChanges.map(change => (
        <RefusalCard key={change.id} change={change} />
      ))}
    </Section>
  );
}
