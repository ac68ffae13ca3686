import type { ReactNode } from "react";

import { LotEditor } from "@/components/lot-editor/lot-editor";
import { Card } from "@/components/ui/card";
import { useRow } from "@/lib/sync/hooks";

export function LotPane({ lotId }: { lotId: string }): ReactNode {
  const lot = useRow("lot", lotId);
  return (
    <Card className="flex-1">{lot && <LotEditor isPane lot={lot} />}</Card>
  );
}
