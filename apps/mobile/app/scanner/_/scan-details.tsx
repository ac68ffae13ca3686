import type { ReactNode } from "react";

import type { LookupItem } from "@lotwright/core/contract/lookup";
import { Card } from "@/components/ui/card";
import { RadioItem } from "@/components/ui/radio-item";
import { Text } from "@/components/ui/text";

import type { Scan } from "./use-scan";

const SOURCE_LABELS: Record<LookupItem["source"], string> = {
  book: "From a book database",
  product: "From a product database",
  savedLot: "From your library",
  lot: "From one of your lots",
};

const STATUS_TITLES: Record<Scan["status"], string> = {
  loading: "Looking it up…",
  found: "Found",
  notFound: "Not found",
  unavailable: "Lookup unavailable",
  offline: "Needs connection",
};

type MatchDetailsProps = {
  items: LookupItem[];
  selectedItem: LookupItem;
  onSelect: (index: number) => void;
};

export function MatchDetails({
  items,
  selectedItem,
  onSelect,
}: MatchDetailsProps): ReactNode {
  const { title, description, source } = selectedItem;
  const descriptionLines = description
    .split("\n")
    .filter(line => line !== title);
  return (
    <>
      {items.length > 1 ? (
        <Card role="radiogroup" aria-label="Matches">
          {items.map((item, index) => (
            <RadioItem
              key={item.id ?? item.source}
              title={item.title}
              detail={SOURCE_LABELS[item.source]}
              isSelected={item === selectedItem}
              onSelect={() => onSelect(index)}
            />
          ))}
        </Card>
      ) : (
        <>
          <Text variant="heading">{title}</Text>
          <Text variant="label" className="text-primary">
            {SOURCE_LABELS[source]}
          </Text>
        </>
      )}
      <Text variant="caption" numberOfLines={6}>
        {descriptionLines.join("\n")}
      </Text>
    </>
  );
}

type NoMatchDetailsProps = {
  scan: Scan;
  /** The number of the lot that already holds the code. */
  savedLotNumber?: string;
};

export function NoMatchDetails({
  scan,
  savedLotNumber,
}: NoMatchDetailsProps): ReactNode {
  const nextStep = savedLotNumber
    ? `The code is kept on lot ${savedLotNumber}.`
    : "You can still keep the code on a lot.";
  return (
    <>
      <Text variant="heading">{STATUS_TITLES[scan.status]}</Text>
      {scan.status !== "loading" && (
        <Text variant="caption">
          {[scan.message, nextStep].filter(Boolean).join(" ")}
        </Text>
      )}
    </>
  );
}
