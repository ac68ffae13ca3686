import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useStore } from "zustand";

import { SILENCE_LEVEL } from "@lotwright/core/audio/pcm";
import { BrandGradient } from "@/components/brand/brand-gradient";
import { Text } from "@/components/ui/text";
import { mergeClasses } from "@/lib/class-names";
import {
  LEVEL_COUNT,
  type Recorder,
  type RecorderState,
} from "@/lib/voice/recorder";
import type { VoiceBatch } from "@/lib/voice/voice-batch";

/** In a shorter window, the meter shares the status line to leave room for rows. */
const COMPACT_WINDOW_HEIGHT = 800;
const COMPACT_BAR_COUNT = 12;
const METER_HEIGHT = 40;
const BAR_WIDTH = 4;
const BAR_SPACING = 9;
const METER_RANGE_DECIBELS = 48;

function buildBarPath(index: number, level = 0): string {
  const decibels = 20 * Math.log10(Math.max(1, level / SILENCE_LEVEL));
  const length =
    1 +
    Math.min(1, decibels / METER_RANGE_DECIBELS) *
      (METER_HEIGHT - BAR_WIDTH - 1);
  return `M${(index + 0.5) * BAR_SPACING} ${(METER_HEIGHT - length) / 2}v${length}`;
}

function LevelMeter({
  recorder,
  barCount = LEVEL_COUNT,
}: {
  recorder: Recorder;
  barCount?: number;
}): ReactNode {
  const levels = useStore(recorder.store, state => state.levels);
  const barPaths = Array.from({ length: barCount }, (_bar, index) =>
    buildBarPath(index, levels.at(index - barCount)),
  );
  return (
    <Svg
      aria-hidden
      width="100%"
      height={METER_HEIGHT}
      viewBox={`0 0 ${barCount * BAR_SPACING} ${METER_HEIGHT}`}
    >
      <Path
        d={barPaths.join("")}
        stroke="white"
        strokeWidth={BAR_WIDTH}
        strokeLinecap="round"
        opacity={levels.length > 0 ? 0.9 : 0.4}
      />
    </Svg>
  );
}

function formatStatus(
  { status, recordedSeconds }: RecorderState,
  isPaused: boolean,
): string {
  const seconds = `${Math.floor(recordedSeconds % 60)}`.padStart(2, "0");
  const duration = `${Math.floor(recordedSeconds / 60)}:${seconds}`;
  if (status === "starting") return "Starting…";
  if (status === "denied" || status === "absent") return "No microphone";
  if (status === "recording")
    return isPaused ? "Waiting for “resume”" : `Listening · ${duration}`;
  return recordedSeconds > 0 ? `Paused · ${duration}` : "Not listening";
}

type ListeningCardProps = {
  batch: VoiceBatch;
  recorder: Recorder;
  /** Shown until there is a transcript. */
  example: string;
  children?: ReactNode;
};

/** Shows the recorder's status and level, and the last transcript. */
export function ListeningCard({
  batch,
  recorder,
  example,
  children,
}: ListeningCardProps): ReactNode {
  const isPaused = useStore(batch.store, state => state.dictation.isPaused);
  const lastText = useStore(batch.store, state => state.lastEntry?.text);
  const statusText = useStore(recorder.store, state =>
    formatStatus(state, isPaused),
  );
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;

  return (
    <View
      className={mergeClasses(
        "overflow-hidden rounded-2xl px-4",
        isCompact ? "pt-1.5 pb-3" : "gap-2.5 py-4",
      )}
    >
      <BrandGradient />
      <View className="flex-row items-center gap-2">
        <Text variant="label" className="flex-1 text-white tabular-nums">
          {statusText}
        </Text>
        {isCompact && (
          <View className="w-1/4">
            <LevelMeter recorder={recorder} barCount={COMPACT_BAR_COUNT} />
          </View>
        )}
        {children}
      </View>
      {!isCompact && (
        <View>
          <LevelMeter recorder={recorder} />
        </View>
      )}
      <Text numberOfLines={2} className="text-center text-white">
        {lastText ? `“${lastText}”` : `Try “${example}”`}
      </Text>
    </View>
  );
}
