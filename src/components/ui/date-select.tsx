import IconCalendar from "@tabler/icons-react-native/IconCalendar";
import IconClock from "@tabler/icons-react-native/IconClock";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import type { ReactElement } from "react";
import { useFormatter } from "@/contexts/formatter-context";
import { useServices } from "@/contexts/services-context";
import { useDisclosure } from "@/hooks/use-disclosure";
import { SelectTrigger } from "./select-trigger";

/** The fixed halves of these dates fall in no daylight-saving gap. */
const MODES = {
  date: { icon: IconCalendar, pattern: "yyyy-MM-dd", parseValue: (day: string) => parseISO(`${day}T12:00`) },
  time: { icon: IconClock, pattern: "HH:mm", parseValue: (time: string) => parseISO(`2025-01-15T${time}`) },
};

export interface DateSelectProps {
  label: string;
  mode: keyof typeof MODES;
  /** A day key, or a time as "HH:mm". */
  value: string;
  onChange: (value: string) => void;
}

/** The platform's picker, open while it is mounted. */
function DateDialog({
  label,
  mode,
  value,
  onChange,
  onClose,
}: DateSelectProps & { onClose: () => void }): ReactElement {
  const { DatePicker } = useServices();
  const { pattern, parseValue } = MODES[mode];

  function confirmDate(date: Date): void {
    onClose();
    onChange(format(date, pattern));
  }
  return (
    <DatePicker
      mode={mode}
      title={label}
      value={parseValue(value)}
      onConfirm={confirmDate}
      onCancel={onClose}
    />
  );
}

export function DateSelect(props: DateSelectProps): ReactElement {
  const { label, mode, value } = props;
  const { formatDay } = useFormatter();
  const picker = useDisclosure();
  return (
    <>
      <SelectTrigger
        label={label}
        icon={MODES[mode].icon}
        valueText={mode === "date" ? formatDay(value) : value}
        onPress={picker.open}
      />
      {picker.isOpen && <DateDialog {...props} onClose={picker.close} />}
    </>
  );
}
