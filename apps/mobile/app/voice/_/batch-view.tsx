import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { getUpcomingLotNumber } from "@lotwright/core/dictation/rows";
import { formatCount } from "@lotwright/core/text";
import { ActionBar, Screen } from "@/components/layout/screen";
import { ScreenHeader } from "@/components/layout/screen-header";
import { LotTag } from "@/components/lots/lot-tag";
import { Button, IconButton } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { ListeningCard } from "@/components/voice/listening-card";
import {
  RecordButton,
  RecordingModeControl,
} from "@/components/voice/record-controls";
import { TypedLineField } from "@/components/voice/typed-line-field";
import { VoiceNotices } from "@/components/voice/voice-notices";
import { getNextLotNumber } from "@/lib/catalog/lot-actions";
import { useReplica } from "@/lib/sync/hooks";
import { useLayout } from "@/lib/theme/use-layout";
import { alignSequence } from "@/lib/voice/batch-state";
import { useRecorder } from "@/lib/voice/use-recorder";
import { useVoiceBatch } from "@/lib/voice/use-voice-batch";

import { AutoScrollView } from "./auto-scroll-view";
import { DescribeOffer } from "./describe-offer";
import { HelpButton } from "./help-button";
import { RowList } from "./row-list";
import { useRowReview } from "./use-row-review";

export function BatchView({ auctionId }: { auctionId: string }): ReactNode {
  const batch = useVoiceBatch(auctionId);
  const recorder = useRecorder(batch);
  const dictation = useStore(batch.store, state => state.dictation);
  const nextLotNumber = useReplica(() => Number(getNextLotNumber(auctionId)));
  const review = useRowReview(auctionId, batch);
  const isPhone = useLayout() === "phone";
  const [isTyping, setIsTyping] = useState(false);
  const selectedCount = review.reviewedRows.filter(
    row => row.isSelected,
  ).length;

  return (
    <Screen className="max-w-3xl">
      <ScreenHeader title="Voice batch">
        {isPhone && (
          <IconButton
            icon={isTyping ? "keyboard-off" : "keyboard"}
            label={isTyping ? "Stop typing" : "Type instead"}
            onPress={() => setIsTyping(!isTyping)}
          />
        )}
        <HelpButton />
      </ScreenHeader>
      <View className="px-4 pb-3 tablet:px-6">
        <ListeningCard
          batch={batch}
          recorder={recorder}
          example="Lot 7, oak dresser. Next, brass lamp"
        >
          <Text className="text-sm text-white">Next</Text>
          <LotTag
            lotNumber={getUpcomingLotNumber(
              alignSequence(dictation, nextLotNumber),
            )}
          />
        </ListeningCard>
      </View>
      <AutoScrollView isEnabled={review.reviewedRows.length > 0}>
        <RowList
          auctionId={auctionId}
          batch={batch}
          recorder={recorder}
          reviewedRows={review.reviewedRows}
        />
        <DescribeOffer
          lotIds={review.savedLotIds}
          onQueued={review.clearSavedLotIds}
        />
        <VoiceNotices batch={batch} recorder={recorder} />
        <RecordingModeControl recorder={recorder} />
        {(isTyping || !isPhone) && (
          <TypedLineField
            label="Type a line"
            autoFocus={isTyping}
            onSubmit={text => batch.addText(text)}
          />
        )}
      </AutoScrollView>
      <ActionBar isInColumn className="pt-2">
        <RecordButton recorder={recorder} />
        <Button
          variant="primary"
          size="large"
          label={
            selectedCount > 0
              ? `Confirm ${formatCount(selectedCount, "lot")}`
              : "Confirm lots"
          }
          disabled={selectedCount === 0}
          onPress={review.confirmRows}
          className="flex-1"
        />
      </ActionBar>
    </Screen>
  );
}
