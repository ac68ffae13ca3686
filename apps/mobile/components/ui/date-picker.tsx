import DateTimePicker from "@react-native-community/datetimepicker";
import { type ReactNode, useState } from "react";
import { Platform } from "react-native";

import { Button } from "./button";
import { Dialog } from "./dialog";

export type DatePickerProps = {
  title: string;
  value: Date;
  onSelect: (date: Date) => void;
  onClose: () => void;
};

export function DatePicker({
  title,
  value,
  onSelect,
  onClose,
}: DatePickerProps): ReactNode {
  const [draftDate, setDraftDate] = useState(value);

  // Android's picker is a system dialog; that of iOS is a view.
  if (Platform.OS === "android") {
    return (
      <DateTimePicker
        value={draftDate}
        onValueChange={(_event, date) => onSelect(date)}
        onDismiss={onClose}
      />
    );
  }
  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={
        <Button
          variant="primary"
          size="large"
          label="Done"
          onPress={() => onSelect(draftDate)}
        />
      }
    >
      <DateTimePicker
        display="inline"
        value={draftDate}
        onValueChange={(_event, date) => setDraftDate(date)}
      />
    </Dialog>
  );
}
