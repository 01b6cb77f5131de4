import { randomUUID } from "node:crypto";
import {
  confirmDialog,
  expect,
  getButton,
  getVisibleText,
  pressButton,
  restartApp,
  setNetwork,
  signIn,
  submitCredentials,
  test,
} from "./support";

test("check 1: an uninvited e-mail gets “Wrong credentials” and no Home", async ({ openPhone }) => {
  const page = await openPhone();

  await submitCredentials(page, { email: "uninvited@example.com", password: randomUUID() });

  await expect(getVisibleText(page, "Wrong credentials")).toBeVisible();
  await expect(page.getByRole("tab", { name: "Home" })).toBeHidden();
});

test("an account without a profile gets “Wrong credentials”", async ({ server, openPhone }) => {
  const credentials = { email: "self-made@example.com", password: randomUUID() };
  await server.auth.createUser(credentials);
  const page = await openPhone();

  await submitCredentials(page, credentials);

  await expect(getVisibleText(page, "Wrong credentials")).toBeVisible();
});

test("an e-mail with capitals and a trailing space signs in", async ({ server, openPhone }) => {
  const rep = await server.createUser();
  const page = await openPhone();

  await signIn(page, { ...rep, email: `${rep.email.toUpperCase()} ` });

  await expect(page.getByRole("tab")).toHaveText(["Home", "Tasks", "Customers", "Orders", "Team"]);
});

test("the session lasts across restarts until sign-out", async ({ server, openPhone }) => {
  const page = await openPhone();
  await signIn(page, await server.createUser({ role: "manager" }));

  await restartApp(page);
  await expect(page.getByRole("tab", { name: "Reports" })).toBeVisible();

  await pressButton(page, "Account");
  await pressButton(page, "Sign out");
  await confirmDialog(page, "Sign out");
  await expect(getButton(page, "Sign in")).toBeVisible();
  await restartApp(page);
  await expect(getButton(page, "Sign in")).toBeVisible();
});

test("a pin failure shows “Secure connection failed” instead of the offline banner", async ({
  server,
  openPhone,
}) => {
  const page = await openPhone();
  await signIn(page, await server.createUser());

  await setNetwork(page, "insecure");

  await expect(getVisibleText(page, "Secure connection failed")).toBeVisible();
  await expect(getVisibleText(page, "Offline – changes will sync")).toBeHidden();
});

test("the phone's language is the default", async ({ openPhone }) => {
  const page = await openPhone({ locale: "es-MX" });

  await pressButton(page, "Iniciar sesión");

  await expect(getVisibleText(page, "Este dato es obligatorio.")).toBeVisible();
});

test("the chosen language follows the user to another phone", async ({ server, openPhone }) => {
  const rep = await server.createUser();
  const page = await openPhone();
  await signIn(page, rep);
  await pressButton(page, "Account");
  await page.getByRole("radio", { name: "Español" }).click();
  await expect(page.getByRole("heading", { name: "Perfil" })).toBeVisible();

  const secondPage = await openPhone();
  await submitCredentials(secondPage, rep);

  await expect(secondPage.getByRole("tab", { name: "Inicio" })).toBeVisible();
});

test("the chosen theme overrides the system's and survives a restart", async ({ server, openPhone }) => {
  const page = await openPhone({ colorScheme: "light" });
  const heading = page.getByRole("heading", { name: "Profile" });
  await signIn(page, await server.createUser());
  await pressButton(page, "Account");

  await page.getByRole("radio", { name: "Dark" }).click();
  await expect(heading).toHaveCSS("color", "rgb(217, 217, 217)");

  await restartApp(page, "/profile");
  await expect(heading).toHaveCSS("color", "rgb(217, 217, 217)");
});
