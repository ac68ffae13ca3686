import { zodResolver } from "@hookform/resolvers/zod";
import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";

import { newPasswordSchema } from "@lotwright/core/contract/accounts";
import {
  AuthLayout,
  NEW_PASSWORD_FIELD_PROPS,
} from "@/components/auth/auth-layout";
import { useLinkSession } from "@/components/auth/use-link-session";
import { FormPasswordField } from "@/components/ui/form-text-field";
import { Text } from "@/components/ui/text";

export function ResetPasswordScreen({
  route,
}: StaticScreenProps<{ token?: string } | undefined>): ReactNode {
  const token = route.params?.token ?? "";
  const { request, exitAction } = useLinkSession();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(newPasswordSchema),
  });
  const submitForm = handleSubmit(({ password }) =>
    request.mutate(api => api.auth.resetPassword({ token, password })),
  );

  return (
    <AuthLayout
      title="Choose a new password"
      request={request}
      submitAction={{ label: "Save and sign in", onPress: submitForm }}
      alternative={exitAction}
    >
      <Text className="text-muted">
        This signs you out on your other devices.
      </Text>
      <FormPasswordField
        control={control}
        name="password"
        label="New password"
        {...NEW_PASSWORD_FIELD_PROPS}
        onSubmitEditing={submitForm}
      />
    </AuthLayout>
  );
}
