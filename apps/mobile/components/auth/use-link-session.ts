import { useNavigation } from "@react-navigation/native";
import { type UseMutationResult, useMutation } from "@tanstack/react-query";
import { useEffect } from "react";

import type { Action } from "@/components/ui/menu";
import { startSession } from "@/lib/session/session";
import { useSessionStore } from "@/lib/session/workspace";

type LinkSession = {
  request: UseMutationResult<void, Error, Parameters<typeof startSession>[0]>;
  exitAction: Action & { prompt: string };
};

/** For the screen of a mailed link, which opens with or without a session. */
export function useLinkSession(): LinkSession {
  const navigation = useNavigation();
  const isSignedIn = useSessionStore(state => state.status === "signedIn");
  const request = useMutation({ mutationFn: startSession });

  useEffect(() => {
    if (request.isSuccess) navigation.reset({ routes: [{ name: "Tabs" }] });
  }, [request.isSuccess, navigation]);

  return {
    request,
    exitAction: {
      prompt: "Go to",
      label: isSignedIn ? "Auctions" : "Sign in",
      onPress: () =>
        navigation.reset({
          routes: [{ name: isSignedIn ? "Tabs" : "SignIn" }],
        }),
    },
  };
}
