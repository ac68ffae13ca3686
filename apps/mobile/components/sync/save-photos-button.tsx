import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { saveWaitingPhotos } from "@/lib/offline/waiting-photos";
import { showToast } from "@/lib/toast";

export function SavePhotosButton({
  memberId,
}: {
  memberId: string;
}): ReactNode {
  const { mutate, isPending } = useMutation({
    mutationFn: saveWaitingPhotos,
    onError: () =>
      showToast({
        message:
          "The photos could not be saved. Free some space and try again.",
        isError: true,
      }),
  });
  return (
    <Button
      icon="download"
      label="Save waiting photos"
      isLoading={isPending}
      onPress={() => mutate(memberId)}
    />
  );
}
