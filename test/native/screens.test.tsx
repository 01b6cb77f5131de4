import { act, screen, userEvent } from "@testing-library/react-native";
import { AccessibilityInfo, Appearance } from "react-native";
import { COMPANY_CHANNEL, SECOND_MS } from "@domain";
import { openLink, setUpPhoneApp } from "./support/phone-app";
import { admin, manager, rep, TODAY } from "./support/server-records";

jest.mock("@react-native-community/datetimepicker", () => ({}));
jest.mock("@/api/backend", () => jest.requireActual("./support/backend-mock"));

const PERIOD = `from=${TODAY}&to=${TODAY}`;

/** Strings outside a `Text`. A browser displays them, whereas React Native cannot. */
function findBareStrings(node) {
  if (typeof node === "string") return [node];
  return node.type === "Text" ? [] : (node.children ?? []).flatMap(findBareStrings);
}

setUpPhoneApp();

test.each([
  ["", rep, "Collect the price list"],
  ["tasks", rep, "Collect the price list"],
  ["tasks/task", rep, "Details"],
  ["task-form?id=task", rep, "Notes"],
  ["customers", rep, "1 customer"],
  ["customers/shop", rep, "0205550142"],
  ["customer-form?id=shop", rep, "Address"],
  ["orders", rep, "3 orders"],
  ["orders/submitted", manager, "Espresso beans"],
  ["orders/approved", admin, "Espresso beans"],
  ["order-form?id=draft", rep, "Espresso beans"],
  ["visits/planned", rep, "0205550142"],
  ["visits/open", rep, "End visit"],
  ["visits/completed", manager, "Follow up"],
  ["agenda", manager, "3 visits"],
  ["visit-plan-form?customerId=shop", rep, "Calling order"],
  [`team/${COMPANY_CHANNEL}`, rep, "Good morning"],
  ["outbox", rep, "Everything has been sent"],
  ["", manager, "Maya Lind"],
  ["approvals", manager, "Corner Shop"],
  [`figures/orders?${PERIOD}`, manager, "Corner Shop"],
  [`figures/visits?${PERIOD}`, manager, "Corner Shop"],
  [`figures/reps?${PERIOD}`, manager, /^Last activity/],
  ["reports", manager, "Maya Lind"],
  [`reports/activity?${PERIOD}`, manager, /^Maya Lind submitted/],
  ["admin", admin, "Needs attention"],
  ["admin/users", admin, "3 users"],
  ["admin/users/rep", admin, "rep@example.com"],
  ["admin/user-form?id=rep", admin, "rep@example.com"],
  ["admin/teams/north", admin, "2 members"],
  ["admin/targets", admin, "Company total"],
  ["admin/integration", admin, "Corner Shop"],
  ["admin/products", admin, "Espresso beans"],
  ["admin/product-form?id=beans", admin, "SKU"],
  ["admin/import/products", admin, "Choose file"],
])("roundbook://%s opens with all of its text inside Text", async (path, profile, expectedText) => {
  await openLink(profile, path);

  await screen.findAllByText(expectedText);
  await act(() => jest.advanceTimersByTimeAsync(SECOND_MS));

  expect([screen.toJSON()].flat().flatMap(findBareStrings)).toEqual([]);
});

test("the chosen theme applies to native controls", async () => {
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme");
  await openLink(rep, "profile");

  await userEvent.press(await screen.findByRole("radio", { name: "Dark" }));

  expect(setColorScheme).toHaveBeenLastCalledWith("dark");
});

test("a screen reader announces a toast", async () => {
  await openLink(rep, "task-form?title=Call");

  await userEvent.press(await screen.findByRole("button", { name: "Save" }));

  await screen.findByText("Saved");
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Saved");
});
