import { randomUUID } from "node:crypto";
import { range } from "es-toolkit";
import { createAccount } from "../../../functions/src/accounts/create-account";
import { inviteUser, sendUnsentInvitations } from "../../../functions/src/accounts/invitations";
import { fetchPasswordLinks } from "../../emulator/password-links";
import { buildCallContext } from "../../support/callable-table";
import { setUpTestServer } from "../../support/jest-server";
import { buildProfile } from "../../support/records";

jest.mock("firebase-functions/logger");

const server = setUpTestServer();

let admin;
let newUser;

beforeEach(async () => {
  admin = await server.createUser({ role: "admin" });
  newUser = { full_name: "Nora Vance", email: `${randomUUID()}@example.com`, role: "rep", team_id: "north" };
});

async function countPasswordLinks(email) {
  return (await fetchPasswordLinks(server.ports)).filter((link) => link.email === email).length;
}

function buildContextWithoutMail() {
  const sendPasswordLink = jest.fn().mockRejectedValue(new Error("QUOTA_EXCEEDED"));
  return { ...buildCallContext(server, admin), sendPasswordLink };
}

describe("inviteUser", () => {
  test("stores the role and team in both the profile and the claims", async () => {
    const { id } = await server.callFunction(admin, "inviteUser", newUser);

    expect(await server.getRecord("profiles", id)).toMatchObject({
      ...newUser,
      active: true,
      invitation: "sent",
    });
    expect((await server.auth.getUser(id)).customClaims).toEqual({ role: "rep", team_id: "north" });
  });

  test("creates one account and sends one link when it is repeated", async () => {
    await server.callFunction(admin, "inviteUser", newUser);
    await server.callFunction(admin, "inviteUser", { ...newUser, email: ` ${newUser.email.toUpperCase()} ` });

    expect(await server.listRecords("profiles", ["email", "==", newUser.email])).toHaveLength(1);
    expect(await countPasswordLinks(newUser.email)).toBe(1);
  });

  test.each([
    ["a rep without a team", { team_id: null }, "invalid_input"],
    ["an unknown team", { team_id: "west" }, "team_unavailable"],
    ["an invalid address", { email: "nora@" }, "invalid_input"],
  ])("refuses %s", async (_, fields, reason) => {
    await expect(server.callFunction(admin, "inviteUser", { ...newUser, ...fields })).rejects.toMatchObject({
      reason,
    });
  });

  test("refuses a colleague's address and leaves that account unchanged", async () => {
    const input = { ...newUser, email: admin.email };

    await expect(server.callFunction(admin, "inviteUser", input)).rejects.toMatchObject({
      reason: "email_taken",
    });
    expect((await server.auth.getUser(admin.id)).customClaims).toMatchObject({ role: "admin" });
  });

  test("locks out somebody who signed up with the address beforehand", async () => {
    const credentials = { email: newUser.email, password: randomUUID() };
    await server.auth.createUser(credentials);

    await server.callFunction(admin, "inviteUser", newUser);

    await expect(server.fetchIdToken(credentials)).rejects.toThrow("INVALID_PASSWORD");
  });

  test("leaves an unsent invitation when the e-mail fails", async () => {
    expect(await inviteUser(newUser, buildContextWithoutMail())).toMatchObject({ invitation: "unsent" });
  });

  test("names an invited manager on the team", async () => {
    const { id } = await server.callFunction(admin, "inviteUser", { ...newUser, role: "manager" });

    expect(await server.getRecord("teams", "north")).toMatchObject({ manager_id: id });
  });
});

describe("createAccount", () => {
  test("creates one account from concurrent calls", async () => {
    await Promise.all(range(2).map(() => createAccount(server, newUser, Date.now())));

    const { uid } = await server.auth.getUserByEmail(newUser.email);
    expect(await server.listRecords("profiles", ["email", "==", newUser.email])).toMatchObject([{ id: uid }]);
  });
});

describe("resendInvitation", () => {
  test("sends another link", async () => {
    const { id } = await server.callFunction(admin, "inviteUser", newUser);

    await server.callFunction(admin, "resendInvitation", { user_id: id });

    expect(await countPasswordLinks(newUser.email)).toBe(2);
  });

  test("restores a missing Auth user with its claims", async () => {
    const { id } = await server.insertRecord("profiles", buildProfile({ invitation: "unsent" }));

    await server.callFunction(admin, "resendInvitation", { user_id: id });

    expect((await server.auth.getUser(id)).customClaims).toEqual({ role: "rep", team_id: "north" });
  });

  test("refuses a deactivated user", async () => {
    const { id } = await server.createUser({ invitation: "sent", active: false });

    await expect(server.callFunction(admin, "resendInvitation", { user_id: id })).rejects.toMatchObject({
      reason: "user_not_invited",
    });
  });
});

describe("sendUnsentInvitations", () => {
  test("sends only the unsent invitations of active users", async () => {
    const unsentUser = await server.createUser({ invitation: "unsent" });
    await server.createUser({ invitation: "unsent", active: false });
    await server.createUser({ invitation: "sent" });

    const counts = await server.callFunction(admin, "sendUnsentInvitations", {});

    expect(counts).toEqual({ sent_count: 1, failed_count: 0 });
    expect(await countPasswordLinks(unsentUser.email)).toBe(1);
    expect(await server.getRecord("profiles", unsentUser.id)).toMatchObject({ invitation: "sent" });
  });

  test("stops after a batch in which every e-mail fails", async () => {
    await server.insertRecords(
      "profiles",
      range(15).map(() => buildProfile({ invitation: "unsent" })),
    );
    const context = buildContextWithoutMail();

    expect(await sendUnsentInvitations({}, context)).toEqual({ sent_count: 0, failed_count: 15 });
    expect(context.sendPasswordLink).toHaveBeenCalledTimes(10);
  });
});
