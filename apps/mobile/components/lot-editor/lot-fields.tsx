import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { create } from "zustand";

import type { Lot } from "@lotwright/core/entities/lot";
import { getTitleLimit } from "@lotwright/core/platforms";
import { findLotClaims } from "@lotwright/core/wording";
import { ConsignerSelect } from "@/components/consigners/consigner-select";
import { ClaimList } from "@/components/describing/claim-list";
import { TitleSuggestions } from "@/components/library/title-suggestions";
import { LotStatusBadge } from "@/components/lots/lot-status-badge";
import { useFieldPresence } from "@/components/team/use-field-presence";
import { Badge } from "@/components/ui/badge";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useFocusShortcut } from "@/components/ui/use-focus-shortcut";
import { updateLot } from "@/lib/catalog/lot-actions";
import { usePermission, useWritePermission } from "@/lib/session/hooks";
import { useReplica } from "@/lib/sync/hooks";

import { AiTextActions } from "./ai-text-actions";
import { LotInput } from "./lot-input";
import { PricedPerItemSwitch } from "./priced-per-item-switch";

export function TextFields({ lot }: { lot: Lot }): ReactNode {
  const canEdit = useWritePermission("lot.edit", lot.auctionId);
  const titleLimit = useReplica(replica =>
    getTitleLimit(replica.findRow("auction", lot.auctionId)?.platform),
  );

  return (
    <>
      <LotInput
        ref={useFocusShortcut("e")}
        lot={lot}
        name="title"
        // Wraps, so that a reviewer on a phone can read the whole title.
        multiline
        submitBehavior="blurAndSubmit"
        style={{ minHeight: 44 }}
        label="Title"
        autoCapitalize="words"
        accessory={
          <Text
            variant="label"
            className={
              lot.title.length > titleLimit
                ? "text-warning tabular-nums"
                : "text-muted tabular-nums"
            }
          >{`${lot.title.length}/${titleLimit}`}</Text>
        }
      />
      {canEdit && <TitleSuggestions lot={lot} />}
      <LotInput
        multiline
        lot={lot}
        name="description"
        label="Description"
        accessory={
          <View className="flex-row gap-1">
            {lot.isAiSample && lot.aiFields.length > 0 && (
              <Badge tone="warning" label="Sample text" />
            )}
            <LotStatusBadge lot={lot} />
          </View>
        }
      />
      {!lot.isApproved && <ClaimList claims={findLotClaims(lot)} />}
      {canEdit && <AiTextActions lot={lot} />}
    </>
  );
}

export function MainFields({ lot }: { lot: Lot }): ReactNode {
  const canEdit = useWritePermission("lot.edit", lot.auctionId);
  const consignerPresenceProps = useFieldPresence(lot.id, "consignerId");

  return (
    <>
      <View className="flex-row gap-2">
        <LotInput
          lot={lot}
          name="quantity"
          label="Quantity"
          className="flex-1"
        />
        <LotInput
          lot={lot}
          name="startingBid"
          label="Starting bid"
          className="flex-1"
        />
      </View>
      <View className="flex-row gap-2">
        <LotInput
          lot={lot}
          name="estimateLow"
          label="Estimate low"
          className="flex-1"
        />
        <LotInput
          lot={lot}
          name="estimateHigh"
          label="Estimate high"
          className="flex-1"
        />
      </View>
      <ConsignerSelect
        auctionId={lot.auctionId}
        value={lot.consignerId}
        disabled={!canEdit}
        onChange={consignerId => updateLot(lot, { consignerId })}
        {...consignerPresenceProps}
      />
      <View className="flex-row gap-2">
        <LotInput
          lot={lot}
          name="lotNumber"
          label="Lot number"
          autoCapitalize="characters"
          autoCorrect={false}
          className="flex-1"
        />
        <LotInput
          lot={lot}
          name="barcode"
          label="Barcode"
          autoCapitalize="none"
          autoCorrect={false}
          className="flex-1"
        />
      </View>
    </>
  );
}

// Shared by all lots, so that the section stays open from one lot to the next.
const useDetailsStore = create(() => ({ isExpanded: false }));

export function MoreDetails({ lot }: { lot: Lot }): ReactNode {
  const { isExpanded } = useDetailsStore();
  const canReadReserve = usePermission("confidential.read");

  return (
    <>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => useDetailsStore.setState({ isExpanded: !isExpanded })}
        className="min-h-11 flex-row items-center gap-1 self-start rounded-xl active:opacity-70"
      >
        <Text variant="strong" className="text-primary">
          More details
        </Text>
        <Icon
          name={isExpanded ? "chevron-up" : "chevron-down"}
          size={18}
          className="text-primary"
        />
      </Pressable>
      {isExpanded && (
        <>
          <LotInput multiline lot={lot} name="condition" label="Condition" />
          <View className="flex-row gap-2">
            <LotInput
              lot={lot}
              name="dimensions"
              label="Dimensions"
              className="flex-1"
            />
            <LotInput
              lot={lot}
              name="location"
              label="Location"
              className="flex-1"
            />
          </View>
          {canReadReserve && (
            <LotInput lot={lot} name="reserve" label="Reserve" />
          )}
          <PricedPerItemSwitch lot={lot} />
          <LotInput
            multiline
            lot={lot}
            name="privateNotes"
            label="Private notes"
            hint="For your team only. Never exported or sent to the AI."
          />
        </>
      )}
    </>
  );
}
