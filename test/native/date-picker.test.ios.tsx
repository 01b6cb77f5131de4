import DateTimePicker from "@react-native-community/datetimepicker";
import { fireEvent, render, screen, userEvent } from "@testing-library/react-native";
import { AppShell } from "@/components/shell/app-shell";
import { NativeDatePicker } from "@/components/ui/native-date-picker";
import { OverlayHost } from "@/components/ui/overlay";
import { storage } from "@/services/storage";

const SELECTED_DATE = new Date(2027, 0, 21);
const props = {
  mode: "date",
  title: "Due date",
  value: new Date(2027, 0, 7),
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

beforeEach(async () => {
  render(
    <AppShell services={{ storage, crashReporter: { reportError: jest.fn() } }}>
      <OverlayHost>
        <NativeDatePicker {...props} />
      </OverlayHost>
    </AppShell>,
  );
  await screen.findByText("Due date");
});

function selectDate(date) {
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), "valueChange", {}, date);
}

test("confirms the initial date when nothing was selected", async () => {
  await userEvent.press(screen.getByRole("button", { name: "Done" }));
  expect(props.onConfirm.mock.calls).toEqual([[props.value]]);
});

test("confirms the selected date on Done", async () => {
  selectDate(SELECTED_DATE);
  await userEvent.press(screen.getByRole("button", { name: "Done" }));
  expect(props.onConfirm.mock.calls).toEqual([[SELECTED_DATE]]);
});

test("discards the selected date on Close", async () => {
  selectDate(SELECTED_DATE);
  await userEvent.press(screen.getByRole("button", { name: "Close" }));

  expect(props.onCancel).toHaveBeenCalledTimes(1);
  expect(props.onConfirm).not.toHaveBeenCalled();
});
