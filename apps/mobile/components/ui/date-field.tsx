import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { IconButton } from "./button";
import { DatePicker } from "./date-picker";
import { Field, FieldButton } from "./field";

type DateFieldProps = {
  label: string;
  value: string | null;
  onChange: (isoDate: string | null) => void;
};

/** Edits an optional plain date such as "2027-03-14". */
export function DateField({
  label,
  value,
  onChange,
}: DateFieldProps): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const date = value ? parseISO(value) : new Date();

  function selectDate(selectedDate: Date): void {
    setIsPickerOpen(false);
    onChange(format(selectedDate, "yyyy-MM-dd"));
  }

  return (
    <Field label={label}>
      <View className="flex-row gap-2">
        <View className="flex-1">
          <FieldButton
            label={label}
            text={value ? format(date, "EEE, MMMM d, yyyy") : "Choose a date"}
            isPlaceholder={!value}
            icon="calendar"
            onPress={() => setIsPickerOpen(true)}
          />
        </View>
        {value ? (
          <IconButton
            icon="x"
            label="Clear date"
            onPress={() => onChange(null)}
          />
        ) : null}
      </View>
      {isPickerOpen && (
        <DatePicker
          title={label}
          value={date}
          onSelect={selectDate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}
