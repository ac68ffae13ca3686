import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";

import { LotTag } from "./lot-tag";

type LotLineProps = {
  lotNumber: string;
  title: string;
  detail?: string;
  children?: ReactNode;
};

/** A lot's tag and text as a row inside a Card. `children` follow the text. */
export function LotLine({
  lotNumber,
  title,
  detail,
  children,
}: LotLineProps): ReactNode {
  return (
    <View className="-mt-px min-h-14 flex-row items-center gap-3 border-line border-t px-3.5 py-2.5">
      <LotTag lotNumber={lotNumber} />
      <View className="flex-1">
        <Text variant="strong" className={title ? undefined : "text-muted"}>
          {title || "Untitled lot"}
        </Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
      </View>
      {children}
    </View>
  );
}
