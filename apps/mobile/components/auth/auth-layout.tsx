import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { BrandGradient } from "@/components/brand/brand-gradient";
import { Logo } from "@/components/brand/logo";
import { ScreenScrollView } from "@/components/layout/screen";
import { Button } from "@/components/ui/button";
import type { Action } from "@/components/ui/menu";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { getErrorMessage } from "@/lib/api/errors";

type AuthLayoutProps = {
  title: string;
  submitAction?: Action;
  request: { isPending: boolean; error: Error | null };
  /** The link to the other way in, after its `prompt`. */
  alternative: Action & { prompt: string };
  footer?: ReactNode;
  children: ReactNode;
};

export function TextLink({
  label,
  onPress,
  variant = "strong",
}: Action & { variant?: "strong" | "label" }): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-11 justify-center rounded-xl active:opacity-70"
    >
      <Text variant={variant} className="text-primary">
        {label}
      </Text>
    </Pressable>
  );
}

/** The frame of every signed-out form. `children` are its fields. */
export function AuthLayout({
  title,
  submitAction,
  request,
  alternative,
  footer,
  children,
}: AuthLayoutProps): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <View className="flex-1">
      <StatusBar style="light" />
      <BrandGradient />
      <ScreenScrollView className="gap-0 p-0 tablet:items-center tablet:justify-center tablet:pb-10 desktop:flex-row desktop:gap-28 desktop:pb-0">
        <View
          className="gap-1 px-7 pt-20 pb-16 tablet:w-[420px]"
          style={{ marginTop: insets.top }}
        >
          <Logo height={40} />
          <Text variant="title" className="mt-5 text-3xl text-white">
            Lotwright
          </Text>
          <Text className="text-lg text-white">
            From a full barn to a finished catalog.
          </Text>
        </View>
        <View
          className="grow gap-3 rounded-t-3xl bg-card px-6 pt-8 tablet:w-[420px] tablet:grow-0 tablet:rounded-3xl tablet:px-8"
          style={{ paddingBottom: insets.bottom + 20 }}
        >
          <Text role="heading" variant="title" className="text-xl">
            {title}
          </Text>
          {children}
          {request.error && (
            <Notice
              tone="danger"
              icon="circle-alert"
              message={getErrorMessage(request.error)}
            />
          )}
          {submitAction && (
            <Button
              variant="primary"
              size="large"
              isLoading={request.isPending}
              className="mt-2"
              {...submitAction}
            />
          )}
          <View className="flex-row flex-wrap items-center justify-center gap-x-1">
            <Text className="text-muted">{alternative.prompt}</Text>
            <TextLink label={alternative.label} onPress={alternative.onPress} />
          </View>
          {footer}
        </View>
      </ScreenScrollView>
    </View>
  );
}

export const EMAIL_FIELD_PROPS = {
  label: "Email",
  placeholder: "you@company.com",
  inputMode: "email",
  autoComplete: "email",
  autoCapitalize: "none",
  autoCorrect: false,
} as const;

export const NEW_PASSWORD_FIELD_PROPS = {
  hint: "At least 8 characters.",
  autoComplete: "new-password",
  enterKeyHint: "go",
} as const;
