import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { format } from "date-fns/format";
import { isSameDay } from "date-fns/isSameDay";
import { startOfMonth } from "date-fns/startOfMonth";
import { startOfWeek } from "date-fns/startOfWeek";
import { type ReactNode, useState } from "react";
import { Pressable, View } from "react-native";

import { mergeClasses } from "@/lib/class-names";

import { IconButton } from "./button";
import type { DatePickerProps } from "./date-picker";
import { Dialog } from "./dialog";
import { Text } from "./text";

const DAYS_PER_WEEK = 7;
// A fixed six weeks keep the dialog's height the same in every month.
const VISIBLE_DAY_COUNT = 6 * DAYS_PER_WEEK;

export function DatePicker({
  title,
  value,
  onSelect,
  onClose,
}: DatePickerProps): ReactNode {
  const [month, setMonth] = useState(startOfMonth(value));
  const days = Array.from({ length: VISIBLE_DAY_COUNT }, (_day, index) =>
    addDays(startOfWeek(month), index),
  );

  return (
    <Dialog title={title} onClose={onClose} width={380}>
      <View className="flex-row items-center justify-between">
        <IconButton
          variant="ghost"
          icon="chevron-left"
          label="Previous month"
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Text variant="strong" aria-live="polite">
          {format(month, "MMMM yyyy")}
        </Text>
        <IconButton
          variant="ghost"
          icon="chevron-right"
          label="Next month"
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View className="web:grid web:grid-cols-7 web:justify-items-center">
        {days.slice(0, DAYS_PER_WEEK).map(day => (
          <Text key={day.getDay()} variant="caption" className="pb-1">
            {format(day, "EEEEEE")}
          </Text>
        ))}
        {days.map(day => {
          const isSelected = isSameDay(day, value);
          return (
            <Pressable
              key={day.getTime()}
              role="button"
              aria-label={format(day, "MMMM d, yyyy")}
              onPress={() => onSelect(day)}
              className={mergeClasses(
                "size-11 items-center justify-center rounded-full",
                isSelected ? "bg-primary" : "hover:bg-tint",
              )}
            >
              <Text
                className={mergeClasses(
                  "tabular-nums",
                  day.getMonth() !== month.getMonth() && "text-muted",
                  isSelected && "font-bold text-on-primary",
                )}
              >
                {day.getDate()}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </Dialog>
  );
}
