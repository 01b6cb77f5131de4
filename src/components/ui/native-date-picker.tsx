import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import { useTheme } from "@/contexts/theme-context";
import type { DatePickerProps } from "@/services/types";
import { Button } from "./button";
import { Sheet } from "./sheet";

/** The library's component would reset the open dialog to `value` whenever a parent renders. */
function AndroidDatePicker({ mode, value, onConfirm, onCancel }: DatePickerProps): null {
  const [initialValue] = useState(value);
  const handleConfirm = useEffectEvent(onConfirm);
  const handleCancel = useEffectEvent(onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: initialValue,
      onValueChange: (_event, date) => handleConfirm(date),
      onDismiss: () => handleCancel(),
      onError: () => handleCancel(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode, initialValue]);

  return null;
}

function IosPickerContent({
  mode,
  value,
  onConfirm,
}: Omit<DatePickerProps, "title" | "onCancel">): ReactElement {
  const { t, i18n } = useTranslation();
  const { scheme, colors } = useTheme();
  const [selectedDate, setSelectedDate] = useState(value);
  return (
    <View className="items-center gap-2 p-3">
      <DateTimePicker
        mode={mode}
        display={mode === "date" ? "inline" : "spinner"}
        value={selectedDate}
        locale={i18n.language}
        themeVariant={scheme}
        accentColor={colors.success}
        onValueChange={(_event, date) => setSelectedDate(date)}
      />
      <Button label={t("common.done")} className="self-stretch" onPress={() => onConfirm(selectedDate)} />
    </View>
  );
}

function IosDatePicker({ title, onCancel, ...contentProps }: DatePickerProps): ReactElement {
  return (
    <Sheet title={title} onClose={onCancel}>
      <IosPickerContent {...contentProps} />
    </Sheet>
  );
}

export const NativeDatePicker = Platform.OS === "android" ? AndroidDatePicker : IosDatePicker;
