import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { View } from "react-native";

import { loginSchema } from "@lotwright/core/contract/accounts";
import {
  AuthLayout,
  EMAIL_FIELD_PROPS,
  TextLink,
} from "@/components/auth/auth-layout";
import { SavePhotosButton } from "@/components/sync/save-photos-button";
import {
  FormPasswordField,
  FormTextField,
} from "@/components/ui/form-text-field";
import { startSession, useUnsentPhotosStore } from "@/lib/session/session";

export function SignInScreen(): ReactNode {
  const navigation = useNavigation();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(loginSchema),
  });
  const { memberId } = useUnsentPhotosStore();
  const request = useMutation({ mutationFn: startSession });
  const submitForm = handleSubmit(credentials =>
    request.mutate(api => api.auth.login(credentials)),
  );

  return (
    <AuthLayout
      title="Sign in"
      request={request}
      footer={memberId ? <SavePhotosButton memberId={memberId} /> : null}
      submitAction={{ label: "Sign in", onPress: submitForm }}
      alternative={{
        prompt: "New here?",
        label: "Create a company",
        onPress: () => navigation.navigate("SignUp"),
      }}
    >
      <FormTextField
        control={control}
        name="email"
        {...EMAIL_FIELD_PROPS}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus("password")}
      />
      <FormPasswordField
        control={control}
        name="password"
        label="Password"
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <View className="-my-2.5 self-end">
        <TextLink
          variant="label"
          label="Forgot password?"
          onPress={() => navigation.navigate("ForgotPassword")}
        />
      </View>
    </AuthLayout>
  );
}
