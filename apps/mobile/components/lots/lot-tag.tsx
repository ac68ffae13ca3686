import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { Text } from "@/components/ui/text";
import { useThemeColor } from "@/lib/theme/theme";

const SIZES = {
  small: {
    height: 22,
    prefix: "",
    bodyClasses: "rounded-r-[5px] pr-2",
    textClasses: "text-sm",
  },
  large: {
    height: 36,
    prefix: "Lot ",
    bodyClasses: "rounded-r-[7px] pr-3",
    textClasses: "text-lg",
  },
};

/** The manila tag on which every lot number is shown. */
export function LotTag({
  lotNumber,
  size = "small",
}: {
  lotNumber: string;
  size?: keyof typeof SIZES;
}): ReactNode {
  const { height, prefix, bodyClasses, textClasses } = SIZES[size];
  const tagColor = useThemeColor("tag");
  const holeColor = useThemeColor("on-tag");

  return (
    <View className="flex-row" style={{ height }}>
      <Svg width={height * 0.75} height={height} viewBox="0 0 18 24">
        <Path
          d="M19 0H9Q7.8 0 7.1 1L.6 10.9Q0 12 .6 13.1L7.1 23Q7.8 24 9 24H19Z"
          fill={tagColor}
        />
        <Circle cx={10} cy={12} r={2} fill={holeColor} opacity={0.6} />
      </Svg>
      <View className={`-ml-px justify-center bg-tag pl-0.5 ${bodyClasses}`}>
        <Text
          maxFontSizeMultiplier={1.2}
          className={`font-extrabold text-on-tag tabular-nums ${textClasses}`}
        >
          {prefix + lotNumber}
        </Text>
      </View>
    </View>
  );
}
