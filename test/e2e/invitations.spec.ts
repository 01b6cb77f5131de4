import { randomUUID } from "node:crypto";
import { fetchPasswordLinks } from "../emulator/password-links";
import { chooseOption, expect, pressButton, restartApp, signIn, test } from "./support";

async function waitForPasswordLink(server, email) {
  const findLink = async () => (await fetchPasswordLinks(server.ports)).find((link) => link.email === email);
  await expect.poll(findLink).toBeDefined();
  return findLink();
}

async function createPasswordPath(server, { email }) {
  const link = new URL(await server.auth.generatePasswordResetLink(email));
  return `/set-password${link.search}`;
}

async function setPassword(page, password) {
  await page.getByLabel("New password").fill(password);
  await pressButton(page, "Set password");
}

test("check 2: an invited rep sets a password and signs in to an empty Home", async ({
  server,
  openPhone,
}) => {
  const credentials = { email: `${randomUUID()}@example.com`, password: randomUUID() };
  const adminPage = await openPhone();
  await signIn(adminPage, await server.createUser({ role: "admin" }));
  await pressButton(adminPage, "Account");
  await pressButton(adminPage, "Admin");
  await pressButton(adminPage, /^Users/);
  await pressButton(adminPage, "Invite user");
  await adminPage.getByLabel("Full name").fill("Nora Vance");
  await adminPage.getByLabel("Work e-mail").fill(credentials.email);
  await chooseOption(adminPage, "Team", "North");
  await pressButton(adminPage, "Send invitation");
  const userRow = adminPage.getByRole("button", { name: "Nora Vance" });
  await expect(userRow).toContainText("Invited");

  const { oobCode } = await waitForPasswordLink(server, credentials.email);
  const repPage = await openPhone({ path: `/set-password?oobCode=${oobCode}` });
  await setPassword(repPage, credentials.password);
  await signIn(repPage, credentials);

  await expect(repPage.getByText("No activity yet today.")).toBeVisible();
  await expect(userRow).not.toContainText("Invited");
});

test("a user resets the password with a pasted link", async ({ server, openPhone }) => {
  const { email } = await server.createUser();
  const password = randomUUID();
  const page = await openPhone();
  await page.getByLabel("Work e-mail").fill(email);
  await pressButton(page, "Set or reset password");
  await pressButton(page, "Send link");
  const { oobLink } = await waitForPasswordLink(server, email);

  await pressButton(page, "I have a link");
  await page.getByLabel("Link from the e-mail").fill(oobLink);
  await pressButton(page, "Continue");
  await setPassword(page, password);

  await expect(page.getByRole("textbox", { name: "Work e-mail" })).toHaveValue(email);
  await signIn(page, { email, password });
});

test("asking for a link does not reveal that an address has no account", async ({ openPhone }) => {
  const page = await openPhone({ path: "/password-link?email=stranger@example.com" });

  await pressButton(page, "Send link");

  await expect(page.getByText("If stranger@example.com has an account")).toBeVisible();
});

test("a short password is refused with the minimum length", async ({ server, openPhone }) => {
  const page = await openPhone({ path: await createPasswordPath(server, await server.createUser()) });

  await setPassword(page, randomUUID().slice(0, 7));

  await expect(page.getByRole("alert")).toHaveText("Use at least 8 characters.");
});

test("a used link says so and leads to a new one", async ({ server, openPhone }) => {
  const path = await createPasswordPath(server, await server.createUser());
  const page = await openPhone({ path });
  await setPassword(page, randomUUID());
  await expect(page.getByRole("button", { name: "Sign in", exact: true })).toBeVisible();

  await restartApp(page, path);

  await expect(page.getByRole("alert")).toContainText("already been used");
  await pressButton(page, "Get a new link");
  await expect(page.getByRole("button", { name: "Send link" })).toBeVisible();
});

test("an admin sends every unsent invitation at once", async ({ server, openPhone }) => {
  await server.createUser({ invitation: "unsent" });
  await server.createUser({ invitation: "unsent" });
  const page = await openPhone();
  await signIn(page, await server.createUser({ role: "admin" }));
  await restartApp(page, "/admin");

  await pressButton(page, "2 invitations not sent");
  await pressButton(page, "Send invitations");

  await expect(page.getByRole("button", { name: "Invited" })).toHaveCount(2);
});

test("the dev panel links to the Set password screen", async ({ server, openPhone }) => {
  const { email } = await server.createUser();
  await server.auth.generatePasswordResetLink(email);
  const panelPage = await openPhone({ viewport: { width: 1280, height: 900 } });

  const page = await openPhone({
    path: await panelPage.getByRole("link", { name: email }).getAttribute("href"),
  });

  await expect(page.getByText(email)).toBeVisible();
});
