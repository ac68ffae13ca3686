import type { StaticScreenProps } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { IMPORT_TYPES } from "@lotwright/core/entities/import-job";
import { Screen } from "@/components/layout/screen";
import { ScreenHeader } from "@/components/layout/screen-header";
import { UnavailableScreen } from "@/components/layout/unavailable-screen";
import { Text } from "@/components/ui/text";
import { mergeClasses } from "@/lib/class-names";
import { useBackButton } from "@/lib/device/use-back-button";
import { usePermission } from "@/lib/session/hooks";
import { useCompanyScopeStatus, useRow } from "@/lib/sync/hooks";

import type { DraftProps, ImportDraft } from "./_/import-draft";
import { PreviewStep } from "./_/preview-step";
import { SourceStep } from "./_/source-step";
import { TypeStep } from "./_/type-step";

const STEPS = ["Type", "Source", "Preview"] as const;
type Step = (typeof STEPS)[number];

type ImportParams = { auctionId?: string; type?: string };

function StepIndicator({ currentStep }: { currentStep: Step }): ReactNode {
  const currentIndex = STEPS.indexOf(currentStep);
  return (
    <View
      accessible
      aria-label={`Step ${currentIndex + 1} of ${STEPS.length}: ${currentStep}`}
      className="flex-row gap-2 px-4 pb-4 tablet:px-6"
    >
      {STEPS.map((step, index) => (
        <View key={step} className="flex-1 gap-1.5">
          <View
            className={mergeClasses(
              "h-1 rounded-full",
              index <= currentIndex ? "bg-primary" : "bg-line",
            )}
          />
          <Text variant={step === currentStep ? "label" : "caption"}>
            {step}
          </Text>
        </View>
      ))}
    </View>
  );
}

function ImportWizard({ auctionId, type }: ImportParams): ReactNode {
  const auction = useRow("auction", auctionId);
  const presetType = IMPORT_TYPES.find(knownType => knownType === type);
  const [step, setStep] = useState<Step>(
    presetType && auction?.platform ? "Source" : "Type",
  );
  const [draft, setDraft] = useState<ImportDraft>({
    platform: auction ? (auction.platform ?? "standard") : "hibid",
    type: presetType ?? "auction",
    auctionId: auction?.id,
    title: "",
    externalId: "",
    images: [],
    encoding: "utf-8",
    shouldReplace: false,
  });
  const draftProps: DraftProps = {
    draft,
    updateDraft: patch => setDraft(current => ({ ...current, ...patch })),
  };
  const previousStep = STEPS[STEPS.indexOf(step) - 1];
  useBackButton(previousStep ? () => setStep(previousStep) : null);

  return (
    <Screen className="max-w-3xl">
      <ScreenHeader title="Import" />
      <StepIndicator currentStep={step} />
      {step === "Type" && (
        <TypeStep {...draftProps} onNext={() => setStep("Source")} />
      )}
      {step === "Source" && (
        <SourceStep
          {...draftProps}
          onPrevious={() => setStep("Type")}
          onNext={() => setStep("Preview")}
        />
      )}
      {step === "Preview" && (
        <PreviewStep {...draftProps} onPrevious={() => setStep("Source")} />
      )}
    </Screen>
  );
}

export function ImportScreen({
  route,
}: StaticScreenProps<ImportParams | undefined>): ReactNode {
  const canImport = usePermission("auction.manage");
  const status = useCompanyScopeStatus();
  if (!canImport) return <UnavailableScreen reason="forbidden" />;
  if (status !== "ready") return <UnavailableScreen reason={status} />;
  return <ImportWizard {...route.params} />;
}
