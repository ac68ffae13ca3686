import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Pressable } from "react-native";

import { IMPORT_TYPES } from "@lotwright/core/entities/import-job";
import {
  describeImportStatus,
  IMPORT_TYPE_LABELS,
} from "@/components/imports/import-labels";
import { ScreenScrollView } from "@/components/layout/screen";
import { Card, Section } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { ListChevron, ListItem } from "@/components/ui/list-item";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { FORMAT_OPTIONS } from "@/lib/catalog/format-options";
import { useAllRows } from "@/lib/sync/hooks";

import type { DraftProps } from "./import-draft";
import { StepActions } from "./step-actions";

const RECENT_IMPORT_COUNT = 5;

function RecentImports(): ReactNode {
  const navigation = useNavigation();
  const jobs = [...useAllRows("importJob")]
    .sort((left, right) => right.createdAt.localeCompare(left.createdAt))
    .slice(0, RECENT_IMPORT_COUNT);
  if (jobs.length === 0) return null;

  return (
    <Section title="Recent imports">
      <Card>
        {jobs.map(job => {
          const { title: statusLabel, ...appearance } =
            describeImportStatus(job);
          return (
            <ListItem
              key={job.id}
              {...appearance}
              title={job.title}
              detail={`${IMPORT_TYPE_LABELS[job.type].title} · ${statusLabel}`}
              trailing={<ListChevron />}
              onPress={() =>
                navigation.navigate("ImportProgress", { importId: job.id })
              }
            />
          );
        })}
      </Card>
    </Section>
  );
}

export function TypeStep({
  draft,
  updateDraft,
  onNext,
}: DraftProps & { onNext: () => void }): ReactNode {
  return (
    <>
      <ScreenScrollView>
        <Section title="Platform">
          <SegmentedControl
            label="Platform"
            options={FORMAT_OPTIONS}
            value={draft.platform}
            onChange={platform => updateDraft({ platform, externalId: "" })}
          />
        </Section>
        <Section title="What to import">
          <Card role="radiogroup" aria-label="What to import">
            {IMPORT_TYPES.map(type => {
              const isSelected = type === draft.type;
              return (
                <Pressable
                  key={type}
                  role="radio"
                  aria-checked={isSelected}
                  className="hover:bg-tint/50 active:bg-tint web:-outline-offset-2"
                  onPress={() =>
                    updateDraft({ type, mapping: undefined, images: [] })
                  }
                >
                  <ListItem
                    {...IMPORT_TYPE_LABELS[type]}
                    trailing={
                      <Icon
                        size={24}
                        name={isSelected ? "circle-check" : "circle"}
                        className={isSelected ? "text-primary" : "text-muted"}
                      />
                    }
                  />
                </Pressable>
              );
            })}
          </Card>
        </Section>
        <RecentImports />
      </ScreenScrollView>
      <StepActions label="Next" onNext={onNext} />
    </>
  );
}
