import type { StaticScreenProps } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import { isApiError } from "@lotwright/core/errors";
import { AuthLayout } from "@/components/auth/auth-layout";
import { useLinkSession } from "@/components/auth/use-link-session";
import { createPublicApi } from "@/lib/session/session";

import { InviteForm } from "./_/invite-form";

export function InviteScreen({
  route,
}: StaticScreenProps<{ token?: string } | undefined>): ReactNode {
  const token = route.params?.token ?? "";
  const { exitAction } = useLinkSession();
  const preview = useQuery({
    queryKey: ["invite", token],
    queryFn: () => createPublicApi().team.previewInvite({ token }),
    networkMode: "always",
    retry: false,
    gcTime: 0,
  });
  if (preview.data) return <InviteForm token={token} invite={preview.data} />;

  const isLinkInvalid =
    isApiError(preview.error) && preview.error.code === "LINK_INVALID";
  return (
    <AuthLayout
      title="Your invite"
      request={preview}
      submitAction={
        preview.isError && !isLinkInvalid
          ? { label: "Retry", onPress: () => preview.refetch() }
          : undefined
      }
      alternative={exitAction}
    >
      {preview.isPending && (
        <ActivityIndicator aria-label="Loading" className="py-8 text-primary" />
      )}
    </AuthLayout>
  );
}
