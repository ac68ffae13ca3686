import type { ReactNode } from "react";
import { create } from "zustand";

import { Button, type ButtonVariant } from "./button";
import { Dialog } from "./dialog";
import { Text } from "./text";

type ChoiceRequest<Value> = {
  title: string;
  message: string;
  /** The recommended choice first. */
  choices: { value: Value; label: string; variant?: ButtonVariant }[];
};

type OpenRequest = ChoiceRequest<unknown> & {
  resolve: (choiceIndex: number) => void;
};

const DISMISSED_INDEX = -1;

const useRequestStore = create<{ requests: OpenRequest[] }>(() => ({
  requests: [],
}));

/** Asks a question in a dialog. Resolves to null if the user dismisses it. */
export function requestChoice<const Value>(
  request: ChoiceRequest<Value>,
): Promise<Value | null> {
  return new Promise(resolve => {
    const openRequest: OpenRequest = {
      ...request,
      resolve: choiceIndex =>
        resolve(request.choices[choiceIndex]?.value ?? null),
    };
    useRequestStore.setState(({ requests }) => ({
      requests: [...requests, openRequest],
    }));
  });
}

/** Confirms a destructive action. `message` names what is lost. */
export async function requestConfirmation({
  confirmLabel,
  ...text
}: {
  title: string;
  message: string;
  confirmLabel: string;
}): Promise<boolean> {
  const choice = await requestChoice({
    ...text,
    choices: [
      { value: true, label: confirmLabel, variant: "danger" },
      { value: false, label: "Cancel" },
    ],
  });
  return choice === true;
}

export function ChoiceDialogHost(): ReactNode {
  const request = useRequestStore(state => state.requests[0]);
  if (!request) return null;

  const answerRequest = (choiceIndex: number): void => {
    useRequestStore.setState(({ requests }) => ({
      requests: requests.slice(1),
    }));
    request.resolve(choiceIndex);
  };

  return (
    <Dialog
      title={request.title}
      onClose={() => answerRequest(DISMISSED_INDEX)}
      actions={request.choices.map(({ label, variant }, index) => (
        <Button
          key={label}
          size="large"
          label={label}
          variant={variant ?? (index === 0 ? "primary" : "tint")}
          onPress={() => answerRequest(index)}
        />
      ))}
    >
      <Text className="text-muted">{request.message}</Text>
    </Dialog>
  );
}
