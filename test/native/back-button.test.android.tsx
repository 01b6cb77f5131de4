import { act, screen, userEvent } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import { openLink, setUpPhoneApp } from "./support/phone-app";
import { manager, rep } from "./support/server-records";

jest.mock("@react-native-community/datetimepicker", () => ({}));
jest.mock("@/api/backend", () => jest.requireActual("./support/backend-mock"));

function pressBackButton() {
  return act(async () => DeviceEventEmitter.emit("hardwareBackPress"));
}

setUpPhoneApp();

test("closes a sheet and stays on the screen", async () => {
  await openLink(rep, "customers/shop");
  await userEvent.press(await screen.findByRole("button", { name: "More actions" }));
  await screen.findByRole("button", { name: "Close" });

  await pressBackButton();

  expect(screen.queryByRole("button", { name: "Close" })).toBeNull();
  expect(screen.getByRole("button", { name: "More actions" })).toBeOnTheScreen();
});

test("ends a selection and stays on the screen", async () => {
  await openLink(manager, "approvals");
  await userEvent.press(await screen.findByRole("button", { name: "Select" }));

  await pressBackButton();

  expect(screen.getByRole("button", { name: "Select" })).toBeOnTheScreen();
});

test("asks before it discards typed text", async () => {
  await openLink(rep, "customer-form");
  await userEvent.type(await screen.findByLabelText("Name"), "A");

  await pressBackButton();

  expect(await screen.findByRole("button", { name: "Keep editing" })).toBeOnTheScreen();
});
