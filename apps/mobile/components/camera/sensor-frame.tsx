import { type ReactNode, useState } from "react";
import { useWindowDimensions, View } from "react-native";

const SENSOR_ASPECT_RATIO = 4 / 3;

/**
 * Centers the largest box of the sensor's shape in its parent. On iOS, expo-camera
 * crops each photo to the shape of its view, so any other shape would lose pixels.
 */
export function SensorFrame({ children }: { children: ReactNode }): ReactNode {
  const windowSize = useWindowDimensions();
  const [parentSize, setParentSize] = useState({ width: 0, height: 0 });
  const aspectRatio =
    windowSize.width > windowSize.height
      ? SENSOR_ASPECT_RATIO
      : 1 / SENSOR_ASPECT_RATIO;
  const width = Math.min(parentSize.width, parentSize.height * aspectRatio);

  return (
    <View
      className="absolute inset-0 items-center justify-center"
      onLayout={event => setParentSize(event.nativeEvent.layout)}
    >
      <View
        testID="sensor-frame"
        style={{ width, height: width / aspectRatio }}
      >
        {children}
      </View>
    </View>
  );
}
