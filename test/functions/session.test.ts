import { getFunctionUrl } from "../emulator/suite";
import { setUpTestServer } from "../support/jest-server";
import { postJson } from "../support/test-server";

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

    expect(await server.listRecords("activityEvents", ["user_id", "==", rep.id])).toMatchObject([
      { kind: "sign_in", user_id: rep.id },
    ]);
  });
});

describe("isAccountDeactivated", () => {
  test.each([
    { active: false, signInId: "recorded", expected: true },
    { active: true, signInId: "recorded", expected: false },
    { active: false, signInId: "unknown", expected: false },
  ])("is $expected for active: $active and the $signInId sign-in", async ({ active, signInId, expected }) => {
    const rep = await server.createUser();
    await server.callFunction(rep, "recordSignIn", { sign_in_id: "recorded" });
    await server.database.collection("profiles").doc(rep.id).update({ active });

    const reply = await postJson(getFunctionUrl(server.ports, "isAccountDeactivated"), {
      data: { user_id: rep.id, sign_in_id: signInId },
    });

    expect(reply).toEqual({ result: expected });
  });
});
