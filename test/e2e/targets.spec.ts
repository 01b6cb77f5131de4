import { getRelativeMonth } from "../support/dates";
import { buildProfile } from "../support/records";
import { buildTarget } from "../support/targets";
import { expect, pressButton, restartApp, setNetwork, signIn, test } from "./support";

const ana = buildProfile({ id: "ana", full_name: "Ana Ruiz" });
const ben = buildProfile({ id: "ben", full_name: "Ben Cole", team_id: "south" });

let page;
test.beforeEach(async ({ server, openPhone }) => {
  await server.insertRecords("profiles", [ana, ben]);
  await server.insertRecord("targets", buildTarget(ana, 300_000, getRelativeMonth(-1)));
  page = await openPhone();
  await signIn(page, await server.createUser({ role: "admin" }));
  await restartApp(page, "/admin/targets");
});

const getField = (rep) => page.getByRole("textbox", { name: rep.full_name });

test("an admin copies last month's targets and adds another", async ({ server }) => {
  await pressButton(page, "Copy last month");
  await getField(ben).fill("1500,50");
  await expect(page.getByText("$4,500.50")).toBeVisible();
  await pressButton(page, "Save");

  await expect(page.getByText("Targets saved")).toBeVisible();
  expect(await server.listRecords("targets", ["month", "==", getRelativeMonth(0)])).toEqual([
    buildTarget(ana, 300_000),
    buildTarget(ben, 150_050),
  ]);
  await pressButton(page, "Next month");
  await expect(getField(ana)).toHaveValue("");
});

test("emptying a field removes that target", async ({ server }) => {
  await pressButton(page, "Previous month");
  await expect(getField(ana)).toHaveValue("3000.00");

  await getField(ana).clear();
  await pressButton(page, "Save");

  await expect.poll(() => server.listRecords("targets")).toEqual([]);
});

test("an ambiguous amount is refused beside its field", async () => {
  await getField(ana).fill("1,234");
  await pressButton(page, "Save");

  await expect(page.getByRole("group", { name: "North" }).getByRole("alert")).toContainText(
    "thousands or decimals",
  );
});

test("a typed amount survives another admin's edit, a failed save and a declined change of month", async ({
  server,
}) => {
  await getField(ana).fill("500");

  await server.insertRecord("targets", buildTarget(ben, 90_000));
  await expect(getField(ben)).toHaveValue("900.00");
  await setNetwork(page, "offline");
  await pressButton(page, "Save");
  await pressButton(page, "Next month");
  await pressButton(page, "Keep editing");
  await pressButton(page, "Back");
  await pressButton(page, "Keep editing");

  await expect(getField(ana)).toHaveValue("500");
});
