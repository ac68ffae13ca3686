import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";

import { forgotPasswordSchema } from "@lotwright/core/contract/accounts";
import { AuthLayout, EMAIL_FIELD_PROPS } from "@/components/auth/auth-layout";
import { FormTextField } from "@/components/ui/form-text-field";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { createPublicApi } from "@/lib/session/session";

export function ForgotPasswordScreen(): ReactNode {
  const navigation = useNavigation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(forgotPasswordSchema),
    defaultValues: { email: "" },
  });
  const request = useMutation({
    mutationFn: (email: string) =>
      createPublicApi().auth.requestPasswordReset({ email }),
  });
  const submitForm = handleSubmit(({ email }) => request.mutate(email));

  return (
    <AuthLayout
      title="Forgot password"
      request={request}
      submitAction={{
        label: request.isSuccess ? "Send again" : "Send link",
        onPress: submitForm,
      }}
      alternative={{
        prompt: "Remembered it?",
        label: "Sign in",
        onPress: () => navigation.navigate("SignIn", undefined, { pop: true }),
      }}
    >
      <Text className="text-muted">
        We will email you a link to choose a new one.
      </Text>
      <FormTextField
        control={control}
        name="email"
        {...EMAIL_FIELD_PROPS}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      {request.isSuccess && (
        <Notice
          tone="success"
          icon="mail-check"
          message={`If ${request.variables} has an account, a link is on its way. It works for 1 hour.`}
        />
      )}
    </AuthLayout>
  );
}
