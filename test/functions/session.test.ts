import { setUpTestServer } from "../support/jest-server";

const server = setUpTestServer();

describe("recordSignIn", () => {
  test("accepts the invitation", async () => {
    const rep = await server.createUser({ invitation: "sent" });

    await server.callFunction(rep, "recordSignIn", { sign_in_id: "first" });

    expect(await server.getRecord("profiles", rep.id)).toMatchObject({ invitation: "accepted" });
  });

  test("writes one event when it is repeated", async () => {
    const rep = await server.createUser();

    await server.callFunction(rep, "recordSignIn", { sign_in_id: "first" });
    await server.callFunction(rep, "recordSignIn", { sign_in_id: "first" });

    expect(await server.listRecords("activityEvents")).toMatchObject([{ kind: "sign_in", user_id: rep.id }]);
  });
});
