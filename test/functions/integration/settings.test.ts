import { parseIntegrationSettings } from "../../../functions/src/integration/settings";

jest.mock("firebase-functions/logger", () => ({ error: jest.fn() }));

const SETTINGS = {
  url: "https://erp.example.com/orders",
  outboundSecret: "outbound",
  inboundSecret: "inbound",
};

test.each(["http://erp.example.com/orders", "http://127.0.0.1/orders", "erp.example.com", ""])(
  "the URL %j counts as not configured",
  (url) => {
    expect(parseIntegrationSettings({ ...SETTINGS, url }).url).toBe("");
  },
);

test("whitespace around a value is dropped", () => {
  const values = { url: ` ${SETTINGS.url} `, outboundSecret: "outbound\n", inboundSecret: "inbound\r\n" };

  expect(parseIntegrationSettings(values)).toEqual(SETTINGS);
});
