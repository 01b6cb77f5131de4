import { notificationAsync, selectionAsync } from "expo-haptics";
import { playHaptic } from "@/services/haptics";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(async () => undefined),
  selectionAsync: jest.fn(async () => undefined),
}));

test.each(["success", "error"])("plays the %s notification", (feedback) => {
  playHaptic(feedback);
  expect(notificationAsync).toHaveBeenCalledWith(feedback);
});

test("plays the selection feedback", () => {
  playHaptic("selection");
  expect(selectionAsync).toHaveBeenCalledTimes(1);
});
