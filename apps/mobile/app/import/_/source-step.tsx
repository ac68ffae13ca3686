import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";

import {
  FILE_TOO_LARGE_MESSAGE,
  getFileHelp,
  MAX_IMPORT_BYTES,
} from "@lotwright/core/imports/fields";
import { CATALOG_FORMATS } from "@lotwright/core/platforms";
import { formatCount } from "@lotwright/core/text";
import { AuctionSelect } from "@/components/auctions/auction-select";
import { ScreenScrollView } from "@/components/layout/screen";
import { IconButton } from "@/components/ui/button";
import { Card, Section } from "@/components/ui/card";
import { ListChevron, ListItem } from "@/components/ui/list-item";
import { Notice } from "@/components/ui/notice";
import { TextField } from "@/components/ui/text-field";
import { type PickedDocument, pickDocument } from "@/lib/device/pick-document";
import { pickPhotoFiles } from "@/lib/device/pick-photos";
import { useFileDrop } from "@/lib/device/use-file-drop";
import { getEngine } from "@/lib/session/workspace";
import { showToast } from "@/lib/toast";

import type { DraftProps } from "./import-draft";
import { StepActions } from "./step-actions";

const TABLE_EXTENSION = /\.(csv|tsv|txt|xlsx?)$/i;

function FileFields({ draft, updateDraft }: DraftProps): ReactNode {
  function selectFile(file: PickedDocument | null): void {
    if (!file) return;
    if (file.byteCount > MAX_IMPORT_BYTES)
      showToast({ message: FILE_TOO_LARGE_MESSAGE, isError: true });
    else
      updateDraft({
        file,
        mapping: undefined,
        encoding: "utf-8",
        shouldReplace: false,
      });
  }

  const isDragging = useFileDrop(files => {
    const table = files.find(({ name }) => TABLE_EXTENSION.test(name));
    const images = files.filter(({ name }) => !TABLE_EXTENSION.test(name));
    if (table)
      selectFile({
        name: table.name,
        byteCount: table.byteCount,
        uri: table.getUri(),
      });
    if (images.length > 0 && draft.type === "auction") updateDraft({ images });
  });

  return (
    <Card className={isDragging ? "border-primary" : undefined}>
      {draft.file ? (
        <ListItem
          tone="success"
          icon="table"
          title={draft.file.name}
          trailing={
            <IconButton
              icon="x"
              label="Remove file"
              onPress={() =>
                updateDraft({ file: undefined, mapping: undefined })
              }
            />
          }
        />
      ) : (
        <ListItem
          icon="table"
          title="Choose a file"
          detail="CSV, tab-separated or XLSX, up to 10,000 rows"
          trailing={<ListChevron />}
          onPress={async () => selectFile(await pickDocument())}
        />
      )}
      {draft.images.length > 0 && (
        <ListItem
          tone="success"
          icon="images"
          title={formatCount(draft.images.length, "photo")}
          trailing={
            <IconButton
              icon="x"
              label="Remove photos"
              onPress={() => updateDraft({ images: [] })}
            />
          }
        />
      )}
      {draft.type === "auction" && draft.images.length === 0 && (
        <ListItem
          icon="images"
          title="Add photos"
          detail="Optional. Matched by name, such as 12_1.jpg"
          trailing={<ListChevron />}
          onPress={async () => updateDraft({ images: await pickPhotoFiles() })}
        />
      )}
    </Card>
  );
}

type SourceStepProps = DraftProps & {
  onPrevious: () => void;
  onNext: () => void;
};

export function SourceStep({
  draft,
  updateDraft,
  ...stepProps
}: SourceStepProps): ReactNode {
  const { platform, type, auctionId, file, externalId } = draft;
  const feeds = useQuery({
    queryKey: ["importFeeds"],
    queryFn: () => getEngine().adapters.transport.api.importJob.listFeeds(),
  });
  const hasFeed = feeds.data?.platforms.some(name => name === platform);
  const isCatalog = type === "auction";
  const isComplete = (file || externalId.trim()) && (isCatalog || auctionId);

  return (
    <>
      <ScreenScrollView>
        <Section title="File">
          <FileFields draft={draft} updateDraft={updateDraft} />
          {!file && (
            <Notice
              tone="info"
              icon="info"
              message={getFileHelp(platform, type)}
            />
          )}
        </Section>
        {hasFeed && !file && (
          <TextField
            label="Or an auction ID"
            hint={`The number in the auction’s address on ${CATALOG_FORMATS[platform].label}`}
            autoCapitalize="none"
            autoCorrect={false}
            value={externalId}
            onChangeText={text =>
              updateDraft({ externalId: text, mapping: undefined })
            }
          />
        )}
        <AuctionSelect
          label="Import into"
          emptyLabel={isCatalog ? "A new auction" : undefined}
          value={auctionId}
          isOffered={auction => auction.status !== "merged"}
          onChange={id => updateDraft({ auctionId: id, shouldReplace: false })}
        />
        {isCatalog && !auctionId && (
          <TextField
            label="Auction title"
            placeholder="Name this sale"
            autoCapitalize="words"
            maxLength={120}
            value={draft.title}
            onChangeText={title => updateDraft({ title })}
          />
        )}
      </ScreenScrollView>
      <StepActions {...stepProps} label="Preview" disabled={!isComplete} />
    </>
  );
}
