import { StackActions, useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { type ReactNode, useRef, useState } from "react";
import type { TextInput } from "react-native";

import type { ConsignerResolution } from "@lotwright/core/contract/auctions";
import {
  type Auction,
  auctionFieldsSchema,
} from "@lotwright/core/entities/auction";
import { formatCount } from "@lotwright/core/text";
import {
  ActionBar,
  Screen,
  ScreenScrollView,
} from "@/components/layout/screen";
import { ScreenHeader } from "@/components/layout/screen-header";
import { Button } from "@/components/ui/button";
import { Section } from "@/components/ui/card";
import { requestConfirmation } from "@/components/ui/choice-dialog";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { getErrorMessage, NEEDS_CONNECTION_MESSAGE } from "@/lib/api/errors";
import { useIdempotentCommand } from "@/lib/api/use-idempotent-command";
import { getEngine } from "@/lib/session/workspace";
import { useIsOnline } from "@/lib/sync/hooks";

import { ConflictCard } from "./conflict-card";
import { countLots, SourceList } from "./source-list";

type MergeFormProps = {
  sources: Auction[];
  onReorder: (auctionIds: string[]) => void;
};

export function MergeForm({ sources, onReorder }: MergeFormProps): ReactNode {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const titleInputRef = useRef<TextInput>(null);
  const [title, setTitle] = useState("");
  const [titleError, setTitleError] = useState<string>();
  const [resolutions, setResolutions] = useState(
    new Map<string, ConsignerResolution>(),
  );
  const auctionIds = sources.map(({ id }) => id);
  const mergeCommand = useIdempotentCommand(
    "mergeAuctions",
    api => api.auction.merge,
  );
  const preview = useQuery({
    queryKey: ["mergePreview", [...auctionIds].sort()],
    async queryFn() {
      await getEngine().flushOutbox();
      return getEngine().adapters.transport.api.auction.previewMerge({
        auctionIds,
      });
    },
    enabled: isOnline,
    networkMode: "always",
    retry: false,
    gcTime: 0,
  });
  const conflicts = preview.data?.conflicts ?? [];
  const isResolved =
    preview.isSuccess && conflicts.every(({ code }) => resolutions.has(code));
  const lotCountLabel = formatCount(countLots(sources), "lot");

  function openMergedAuction(auction: Auction): void {
    getEngine().replica.applyUpdate({
      records: [{ entity: "auction", row: auction }],
    });
    navigation.dispatch(
      StackActions.replace("Auction", { auctionId: auction.id }),
    );
  }

  async function confirmMerge(): Promise<void> {
    const { error } = auctionFieldsSchema.shape.title.safeParse(title);
    setTitleError(error?.issues[0]?.message);
    if (error) return titleInputRef.current?.focus();
    const isConfirmed = await requestConfirmation({
      title: `Merge into ${title}?`,
      message: `${lotCountLabel} will get new numbers, and the ${sources.length} auctions become read-only. This cannot be undone.`,
      confirmLabel: "Merge auctions",
    });
    if (!isConfirmed) return;
    mergeCommand.mutate(
      { auctionIds, title, consignerResolutions: [...resolutions.values()] },
      { onSuccess: openMergedAuction, onError: () => preview.refetch() },
    );
  }

  return (
    <Screen className="max-w-3xl">
      <ScreenHeader title="Merge auctions" />
      <ScreenScrollView className="pb-6">
        <TextField
          ref={titleInputRef}
          label="Title"
          placeholder="Name the new auction"
          autoCapitalize="words"
          value={title}
          error={titleError}
          onChangeText={text => {
            setTitle(text);
            setTitleError(undefined);
          }}
        />
        <Section title="Order and new numbers">
          <SourceList sources={sources} onReorder={onReorder} />
          <Text variant="caption">
            Afterward, you can download the old and new numbers for re-tagging.
          </Text>
        </Section>
        {preview.isError && (
          <Notice
            tone="danger"
            icon="circle-alert"
            message={getErrorMessage(preview.error)}
            action={{ label: "Retry", onPress: () => preview.refetch() }}
          />
        )}
        {conflicts.map(conflict => (
          <ConflictCard
            key={conflict.code}
            conflict={conflict}
            sources={sources}
            value={resolutions.get(conflict.code)?.consignerId}
            onChange={consignerId =>
              setResolutions(
                new Map(resolutions).set(conflict.code, {
                  code: conflict.code,
                  consignerId,
                }),
              )
            }
          />
        ))}
      </ScreenScrollView>
      <ActionBar isInColumn>
        <Button
          variant="primary"
          size="large"
          icon="merge"
          label={isOnline ? `Merge ${lotCountLabel}` : NEEDS_CONNECTION_MESSAGE}
          disabled={!isOnline || !isResolved}
          isLoading={mergeCommand.isPending || preview.isLoading}
          onPress={confirmMerge}
          className="grow"
        />
      </ActionBar>
    </Screen>
  );
}
