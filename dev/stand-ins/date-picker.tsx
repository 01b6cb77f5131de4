import type { DatePickerProps } from "@/services/types";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { useState, type ReactElement, type SyntheticEvent } from "react";

const INPUT_LABELS = { date: "Date", time: "Time" };

function showModal(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

export function DatePicker({ mode, value, title, onConfirm, onCancel }: DatePickerProps): ReactElement {
  const [fields, setFields] = useState({ date: format(value, "yyyy-MM-dd"), time: format(value, "HH:mm") });

  function handleSubmit(event: SyntheticEvent): void {
    event.preventDefault();
    onConfirm(parseISO(`${fields.date}T${fields.time}`));
  }

  return (
    <dialog
      ref={showModal}
      className="dev-controls dev-picker"
      aria-label={title}
      onCancel={onCancel}
      onClick={(event) => event.stopPropagation()}
    >
      <form onSubmit={handleSubmit}>
        <h2>{title}</h2>
        <input
          required
          type={mode}
          aria-label={INPUT_LABELS[mode]}
          value={fields[mode]}
          onChange={(event) => setFields({ ...fields, [mode]: event.target.value })}
        />
        <div className="dev-row">
          <button type="button" onClick={onCancel}>
            Cancel
          </button>
          <button type="submit">OK</button>
        </div>
      </form>
    </dialog>
  );
}
