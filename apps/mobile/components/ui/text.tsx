import { cva, type VariantProps } from "class-variance-authority";
import type { ReactNode } from "react";
import { Text as NativeText, type TextProps } from "react-native";

import { mergeClasses } from "@/lib/class-names";

const getTextClasses = cva("text-foreground", {
  variants: {
    variant: {
      title: "font-extrabold text-2xl tracking-tight",
      heading: "font-bold text-lg",
      strong: "font-semibold text-base",
      body: "font-normal text-base",
      label: "font-semibold text-sm",
      caption: "font-normal text-muted text-sm",
    },
  },
  defaultVariants: { variant: "body" },
});

export function Text({
  variant,
  className,
  ...props
}: TextProps & VariantProps<typeof getTextClasses>): ReactNode {
  return (
    <NativeText
      className={mergeClasses(getTextClasses({ variant }), className)}
      {...props}
    />
  );
}
