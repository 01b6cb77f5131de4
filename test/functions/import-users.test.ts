import { importFile, previewFile } from "../support/imports";
import { setUpTestServer } from "../support/jest-server";
import { buildCustomer } from "../support/records";

const server = setUpTestServer();
const kind = "users";
const email = "ana@example.com";

let admin;
beforeEach(async () => {
  admin = await server.createUser({ role: "admin" });
});

const buildFile = (row, defaults = {}) => ({ kind, text: `E-mail,Name,Role,Team\n${row}`, defaults });
const importUser = (row, defaults) => importFile(server, admin, buildFile(row, defaults));
const listImportedProfiles = () => server.listRecords("profiles", ["email", "==", email]);

test("a new user gets claims and an unsent invitation", async () => {
  await importUser(`${email},Ana Roca,Manager,south`);

  const claims = { role: "manager", team_id: "south" };
  expect(await listImportedProfiles()).toMatchObject([
    { ...claims, full_name: "Ana Roca", invitation: "unsent" },
  ]);
  expect((await server.auth.getUserByEmail(email)).customClaims).toEqual(claims);
});

test("a new user without a role or a team is a rep in the default team", async () => {
  await importUser(`${email},Ana Roca,,`, { team_id: "south" });

  expect(await listImportedProfiles()).toMatchObject([{ role: "rep", team_id: "south" }]);
});

test("importing again invites nobody twice", async () => {
  const sendInvitations = () => server.callFunction(admin, "sendUnsentInvitations", {});
  await importUser(`${email},Ana Roca,Rep,North`);
  expect(await sendInvitations()).toMatchObject({ sent_count: 1 });

  await importUser(`${email},Ana Roca,Rep,North`);

  expect(await sendInvitations()).toMatchObject({ sent_count: 0 });
});

test("overlapping runs create one account", async () => {
  const { run } = await previewFile(server, admin, buildFile(`${email},Ana Roca,Rep,North`));

  await Promise.all([run(), run()]);

  expect(await listImportedProfiles()).toHaveLength(1);
});

test("a change of team moves the claims and the user's customers", async () => {
  const rep = await server.createUser({ email });
  const customer = await server.insertRecord("customers", buildCustomer(rep));

  await importFile(server, admin, { kind, text: `E-mail,Team\n${email},South` });

  expect((await server.auth.getUser(rep.id)).customClaims).toEqual({ role: "rep", team_id: "south" });
  expect(await server.getRecord("customers", customer.id)).toMatchObject({ team_id: "south" });
});

test("defaults leave an existing user alone", async () => {
  await server.createUser({ email, full_name: "Ana Roca", role: "manager" });

  const preview = await importUser(`${email},Ana Roca,,`, { role: "rep", team_id: "south" });

  expect(preview).toMatchObject([{ status: "unchanged" }]);
});

test.each([
  ["an unknown team", "Nroth", "team_unknown"],
  ["no team", "", "required"],
])("a rep with %s is skipped", async (_, team, cause) => {
  expect(await importUser(`${email},Ana Roca,Rep,${team}`)).toMatchObject([{ field: "team", cause }]);
});

test("a deactivated user is skipped", async () => {
  await server.createUser({ email, active: false });

  expect(await importUser(`${email},Ana Roca,Rep,North`)).toMatchObject([{ cause: "user_inactive" }]);
});

test("the importing admin's own role is not changed", async () => {
  expect(await importUser(`${admin.email},Admin,Rep,North`)).toMatchObject([{ cause: "own_account" }]);
});
