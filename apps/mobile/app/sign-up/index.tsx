import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";

import { signupSchema } from "@lotwright/core/contract/accounts";
import {
  AuthLayout,
  EMAIL_FIELD_PROPS,
  NEW_PASSWORD_FIELD_PROPS,
} from "@/components/auth/auth-layout";
import {
  FormPasswordField,
  FormTextField,
} from "@/components/ui/form-text-field";
import { setFieldError } from "@/lib/api/set-field-error";
import { startSession } from "@/lib/session/session";

export function SignUpScreen(): ReactNode {
  const navigation = useNavigation();
  const form = useForm({
    resolver: zodResolver(signupSchema),
    defaultValues: { name: "", companyName: "", email: "", password: "" },
  });
  const { control, handleSubmit, setFocus } = form;
  const request = useMutation({ mutationFn: startSession });
  const submitForm = handleSubmit(account =>
    request.mutate(api => api.auth.signup(account), {
      onError(error) {
        if (setFieldError(form, error)) request.reset();
      },
    }),
  );

  return (
    <AuthLayout
      title="Create a company"
      request={request}
      submitAction={{ label: "Sign up", onPress: submitForm }}
      alternative={{
        prompt: "Have an account?",
        label: "Sign in",
        onPress: () => navigation.navigate("SignIn", undefined, { pop: true }),
      }}
    >
      <FormTextField
        control={control}
        name="name"
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus("companyName")}
      />
      <FormTextField
        control={control}
        name="companyName"
        label="Company name"
        autoComplete="organization"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus("email")}
      />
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
        {...NEW_PASSWORD_FIELD_PROPS}
        onSubmitEditing={submitForm}
      />
    </AuthLayout>
  );
}
