import type { ReactNode } from "react";

import { ActionBar } from "@/components/layout/screen";
import { Button } from "@/components/ui/button";
import { NEEDS_CONNECTION_MESSAGE } from "@/lib/api/errors";
import { useIsOnline } from "@/lib/sync/hooks";

type StepActionsProps = {
  label: string;
  disabled?: boolean;
  isLoading?: boolean;
  onPrevious?: () => void;
  onNext: () => void;
};

export function StepActions({
  label,
  disabled,
  isLoading,
  onPrevious,
  onNext,
}: StepActionsProps): ReactNode {
  const isOnline = useIsOnline();
  return (
    <ActionBar isInColumn>
      {onPrevious && (
        <Button
          size="large"
          label="Previous"
          disabled={isLoading}
          onPress={onPrevious}
        />
      )}
      <Button
        variant="primary"
        size="large"
        className="flex-1"
        label={isOnline ? label : NEEDS_CONNECTION_MESSAGE}
        disabled={disabled || !isOnline}
        isLoading={isLoading}
        onPress={onNext}
      />
    </ActionBar>
  );
}
