import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";

import {
  type InvitePreview,
  inviteeSchema,
} from "@lotwright/core/contract/team";
import { ROLE_DESCRIPTIONS, ROLE_LABELS } from "@lotwright/core/permissions";
import {
  AuthLayout,
  NEW_PASSWORD_FIELD_PROPS,
} from "@/components/auth/auth-layout";
import { useLinkSession } from "@/components/auth/use-link-session";
import { Card } from "@/components/ui/card";
import { requestConfirmation } from "@/components/ui/choice-dialog";
import {
  FormPasswordField,
  FormTextField,
} from "@/components/ui/form-text-field";
import { ListItem } from "@/components/ui/list-item";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";

import { OpenAppButton } from "./open-app-button";

export function InviteForm({
  token,
  invite,
}: {
  token: string;
  invite: InvitePreview;
}): ReactNode {
  const { companyName, email, role, ownCompany } = invite;
  const { request, exitAction } = useLinkSession();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(inviteeSchema),
    defaultValues: { name: "", password: "" },
  });

  const submitForm = handleSubmit(async invitee => {
    const isConfirmed =
      !ownCompany?.hasContent ||
      (await requestConfirmation({
        title: `Delete ${ownCompany.name}?`,
        message:
          "Its auctions, lots and photos will be lost for good. Export what you need first.",
        confirmLabel: "Delete and join",
      }));
    if (isConfirmed)
      request.mutate(api =>
        api.team.acceptInvite({
          ...invitee,
          token,
          deleteOwnCompany: ownCompany?.hasContent,
        }),
      );
  });

  return (
    <AuthLayout
      title={`Join ${companyName}`}
      request={request}
      submitAction={{ label: "Accept invite", onPress: submitForm }}
      alternative={exitAction}
      footer={<OpenAppButton token={token} />}
    >
      <Text className="text-muted">{`You will sign in as ${email}.`}</Text>
      <Card>
        <ListItem
          icon="id-card"
          title={ROLE_LABELS[role]}
          detail={ROLE_DESCRIPTIONS[role]}
        />
      </Card>
      {ownCompany && (
        <Notice
          tone="warning"
          icon="triangle-alert"
          message={`Joining deletes ${ownCompany.name}, the company that you created with this email.`}
        />
      )}
      <FormTextField
        control={control}
        name="name"
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus("password")}
      />
      <FormPasswordField
        control={control}
        name="password"
        label="Password"
        {...NEW_PASSWORD_FIELD_PROPS}
        onSubmitEditing={submitForm}
      />
    </AuthLayout>
  );
}
