import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";

import { formatCommission } from "@lotwright/core/consigners/report";
import {
  type Consigner,
  consignerFieldsSchema,
} from "@lotwright/core/entities/consigner";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Dialog } from "@/components/ui/dialog";
import { EmptyState } from "@/components/ui/empty-state";
import { ListItem } from "@/components/ui/list-item";
import { Notice } from "@/components/ui/notice";
import { ListSkeleton } from "@/components/ui/skeleton";
import { SearchField } from "@/components/ui/text-field";
import { getErrorMessage } from "@/lib/api/errors";
import { getEngine } from "@/lib/session/workspace";
import { useRows } from "@/lib/sync/hooks";

function ReuseButton({
  auctionId,
  consigner,
}: {
  auctionId: string;
  consigner: Consigner;
}): ReactNode {
  const codeOwner = useRows("consigner", "auctionId", auctionId).find(
    ({ code }) => code === consigner.code,
  );
  if (codeOwner?.name === consigner.name)
    return <Badge tone="success" icon="check" label="Added" />;
  if (codeOwner) return <Badge tone="warning" label="Code in use" />;
  return (
    <Button
      label="Add"
      aria-label={`Add ${consigner.name}`}
      onPress={() =>
        getEngine().mutations.createRow("consigner", {
          ...consignerFieldsSchema.parse(consigner),
          auctionId,
        })
      }
    />
  );
}

/** Copies consigners from the company's other auctions. */
export function ReuseDialog({
  auctionId,
  onClose,
}: {
  auctionId: string;
  onClose: () => void;
}): ReactNode {
  const [query, setQuery] = useState("");
  const { data, error, isPending, refetch } = useQuery({
    queryKey: ["consigners", query],
    queryFn: () => getEngine().adapters.transport.api.consigner.list({ query }),
    placeholderData: keepPreviousData,
    networkMode: "always",
    retry: false,
  });

  return (
    <Dialog title="From an earlier auction" onClose={onClose}>
      <SearchField
        label="Search consigners"
        value={query}
        onChange={setQuery}
      />
      {isPending && <ListSkeleton />}
      {error && (
        <Notice
          tone="danger"
          icon="circle-alert"
          message={getErrorMessage(error)}
          action={{ label: "Retry", onPress: () => refetch() }}
        />
      )}
      {data?.items.length === 0 && (
        <EmptyState icon="search" title="No consigners found" />
      )}
      {data && data.items.length > 0 && (
        <Card>
          {data.items.map(consigner => (
            <ListItem
              key={consigner.id}
              icon="user-round"
              title={consigner.name}
              detail={`${consigner.code} · ${formatCommission(consigner.commissionPct)}`}
              trailing={
                <ReuseButton auctionId={auctionId} consigner={consigner} />
              }
            />
          ))}
        </Card>
      )}
    </Dialog>
  );
}
