import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { render } from "@testing-library/react-native";
import { NativeDatePicker } from "@/components/ui/native-date-picker";

jest.mock("@react-native-community/datetimepicker", () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const props = {
  mode: "time",
  title: "Due time",
  value: new Date(2027, 0, 7, 9),
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

function getDialogOptions() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

test("opens the dialog once, however often its parent renders", () => {
  const { rerender } = render(<NativeDatePicker {...props} />);
  rerender(<NativeDatePicker {...props} value={new Date()} onConfirm={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  expect(getDialogOptions()).toMatchObject({ mode: "time", value: props.value });
});

test("confirms the selected time to the latest callback", () => {
  const onConfirm = jest.fn();
  const selectedDate = new Date(2027, 0, 7, 15, 30);
  const { rerender } = render(<NativeDatePicker {...props} />);
  rerender(<NativeDatePicker {...props} onConfirm={onConfirm} />);

  getDialogOptions().onValueChange({}, selectedDate);

  expect(onConfirm).toHaveBeenCalledWith(selectedDate);
});

test("cancels when the dialog is dismissed", () => {
  render(<NativeDatePicker {...props} />);
  getDialogOptions().onDismiss();
  expect(props.onCancel).toHaveBeenCalledTimes(1);
});

test("closes the dialog when it unmounts", () => {
  render(<NativeDatePicker {...props} />).unmount();
  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith("time");
});
