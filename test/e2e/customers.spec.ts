import { getLoopbackUrl, PROJECT_ID } from "../emulator/suite";
import { buildCustomer, buildSubmittedOrder } from "../support/records";
import { fillCustomerForm } from "./steps/sales";
import {
  confirmDialog,
  expect,
  getButton,
  getTextbox,
  getVisibleText,
  openTab,
  pressButton,
  restartApp,
  signIn,
  test,
} from "./support";

test("check 3: the phone “+123” is rejected, and ten digits save the customer", async ({
  server,
  openPhone,
}) => {
  const rep = await server.createUser();
  const page = await openPhone();
  await signIn(page, rep);
  await openTab(page, "Customers");
  await expect(getVisibleText(page, "Add your first customer.")).toBeVisible();

  await fillCustomerForm(page, "Linden Corner Shop", "+123");
  await pressButton(page, "Save");
  await expect(getVisibleText(page, /Enter 7 to 15 digits/)).toBeVisible();

  await getTextbox(page, "Phone").fill("(020) 555-0142");
  await pressButton(page, "Save");
  await expect(getButton(page, /Linden Corner Shop/)).toBeVisible();
  await expect
    .poll(() => server.listRecords("customers"))
    .toMatchObject([{ phone: "0205550142", owner_id: rep.id, team_id: "north" }]);
});

test("check 9: a link to another rep's customer shows “Not found” and returns no row", async ({
  server,
  openPhone,
}) => {
  const [rep, otherRep] = [await server.createUser(), await server.createUser()];
  const customer = await server.insertRecord("customers", buildCustomer(otherRep));
  const page = await openPhone();
  await signIn(page, rep);

  await restartApp(page, `/customers/${customer.id}`);

  await expect(getVisibleText(page, "Not found")).toBeVisible();
  const documentUrl = `${getLoopbackUrl(server.ports.firestore)}/v1/projects/${PROJECT_ID}/databases/(default)/documents/customers/${customer.id}`;
  const response = await fetch(documentUrl, { headers: { Authorization: `Bearer ${rep.idToken}` } });
  expect(response.status).toBe(403);
});

for (const role of ["rep", "manager"]) {
  test(`a ${role} finds a customer by name or phone`, async ({ server, openPhone }) => {
    const rep = await server.createUser();
    await server.insertRecords("customers", [
      buildCustomer(rep, { name: "Panadería del Sol", phone: "0205550142" }),
      buildCustomer(rep, { name: "Kiosk Lange Straße", phone: "0307770199" }),
    ]);
    const page = await openPhone();
    await signIn(page, role === "rep" ? rep : await server.createUser({ role }));
    await openTab(page, "Customers");

    await page.getByRole("searchbox").fill("sol pan");
    await expect(getButton(page, /Retailer/)).toHaveText([/Panadería del Sol/]);

    await page.getByRole("searchbox").fill("777 0199");
    await expect(getButton(page, /Retailer/)).toHaveText([/Kiosk Lange Straße/]);
  });
}

test("a teammate's phone number gives a warning that names only the colleague", async ({
  server,
  openPhone,
}) => {
  const colleague = await server.createUser({ full_name: "Ines Duarte" });
  await server.insertRecord("customers", buildCustomer(colleague, { phone: "+33123456789" }));
  const page = await openPhone();
  await signIn(page, await server.createUser());

  await fillCustomerForm(page, "Quay Stores", "0033123456789");

  await expect(getVisibleText(page, "A customer of Ines Duarte already has this number.")).toBeVisible();
  await pressButton(page, "Save anyway");
  await expect(getButton(page, /Quay Stores/)).toBeVisible();
});

test("the form stores the device's location", async ({ server, openPhone }) => {
  const page = await openPhone({ geolocation: { latitude: 51.5, longitude: -0.12 } });
  await signIn(page, await server.createUser());
  await fillCustomerForm(page, "Quay Stores", "0205550142");

  await pressButton(page, "Use my location");
  await expect(getVisibleText(page, "51.50000, -0.12000")).toBeVisible();
  await pressButton(page, "Save");

  await expect.poll(() => server.listRecords("customers")).toMatchObject([{ lat: 51.5, lng: -0.12 }]);
});

test("leaving a form with edits asks first", async ({ server, openPhone }) => {
  const page = await openPhone();
  await signIn(page, await server.createUser());
  await fillCustomerForm(page, "Quay Stores", "0205550142");

  await pressButton(page, "Back");
  await confirmDialog(page, "Keep editing");
  await expect(getTextbox(page, "Name")).toHaveValue("Quay Stores");

  await pressButton(page, "Back");
  await confirmDialog(page, "Discard");
  await expect(getVisibleText(page, "Add your first customer.")).toBeVisible();
});

test("a manager edits a rep's customer", async ({ server, openPhone }) => {
  const rep = await server.createUser();
  const customer = await server.insertRecord("customers", buildCustomer(rep));
  const page = await openPhone();
  await signIn(page, await server.createUser({ role: "manager" }));
  await restartApp(page, `/customers/${customer.id}`);

  await pressButton(page, "Edit");
  await getTextbox(page, "Address").fill("48 Linden Road");
  await pressButton(page, "Save");

  await expect(getVisibleText(page, "48 Linden Road")).toBeVisible();
  await expect
    .poll(() => server.getRecord("customers", customer.id))
    .toMatchObject({ address: "48 Linden Road", owner_id: rep.id });
});

test("a deleted customer leaves the list, and its orders keep its name", async ({ server, openPhone }) => {
  const rep = await server.createUser();
  const customer = await server.insertRecord("customers", buildCustomer(rep, { name: "Quay Stores" }));
  await server.insertRecord("orders", buildSubmittedOrder(rep, customer));
  const page = await openPhone();
  await signIn(page, rep);
  await openTab(page, "Customers");
  await pressButton(page, /Quay Stores/);

  await pressButton(page, "More actions");
  await pressButton(page, "Delete customer");
  await confirmDialog(page, "Delete");

  await expect(getVisibleText(page, "Add your first customer.")).toBeVisible();
  await openTab(page, "Orders");
  await expect(getButton(page, /Quay Stores/)).toBeVisible();
});
