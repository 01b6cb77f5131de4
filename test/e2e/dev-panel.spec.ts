import { getLoopbackUrl } from "../emulator/suite";
import { expect, test } from "./support";

const DESKTOP_VIEWPORT = { width: 1280, height: 900 };

test("a wide window opens its link in a phone-sized frame", async ({ openPhone }) => {
  const page = await openPhone({ viewport: DESKTOP_VIEWPORT, path: "/customers/42" });

  await expect(page.getByTitle("Phone")).toHaveAttribute("src", /\/customers\/42$/);
  await expect(page.getByTitle("Phone")).toHaveCSS("width", "390px");
});

test("the panel's Offline cuts the phone's traffic until Online is chosen", async ({ openPhone, server }) => {
  const page = await openPhone({ viewport: DESKTOP_VIEWPORT });
  const appName = page.getByTitle("Phone").contentFrame().getByText("Roundbook").first();
  const canReachAuth = () =>
    appName.evaluate(
      (_, url) =>
        fetch(url).then(
          () => true,
          () => false,
        ),
      getLoopbackUrl(server.ports.auth),
    );

  await page.getByRole("radio", { name: "Offline" }).check();
  await expect.poll(canReachAuth).toBe(false);

  await page.getByRole("radio", { name: "Online" }).check();
  await expect.poll(canReachAuth).toBe(true);
});
