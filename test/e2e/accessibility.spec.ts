import { randomUUID } from "node:crypto";
import { AxeBuilder } from "@axe-core/playwright";
import { ROLES } from "@domain";
import { getDemoOptions } from "../../dev/demo";
import { generateCompany } from "../../dev/demo/generate-company";
import { storeCompany } from "../../dev/demo/store-company";
import { runWithoutTriggers } from "../emulator/triggers";
import { expect, signIn, test } from "./support";
import { followLink, listScreens, SIGNED_OUT_PATHS } from "./support/screens";

const SMALLEST_VIEWPORT = { width: 360, height: 740 };

/** The serious violations on the current screen, in both themes. Only contrast depends on the theme. */
async function findViolations(page) {
  await page.emulateMedia({ colorScheme: "dark" });
  const darkResults = await new AxeBuilder({ page }).setLegacyMode().withRules("color-contrast").analyze();
  await page.emulateMedia({ colorScheme: "light" });
  const lightResults = await new AxeBuilder({ page }).setLegacyMode().analyze();

  return [...lightResults.violations, ...darkResults.violations]
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`);
}

// Otherwise the next test would wait for a trigger for each deleted record.
test.afterEach(({ server }) => runWithoutTriggers(server, () => server.resetData()));

test("the signed-out screens have no serious accessibility violation", async ({ openPhone }) => {
  for (const [name, path] of Object.entries(SIGNED_OUT_PATHS)) {
    const page = await openPhone({ path, viewport: SMALLEST_VIEWPORT });
    await expect(page.getByRole("heading", { name: "Roundbook" })).toBeVisible();

    expect.soft(await findViolations(page), name).toEqual([]);
  }
});

for (const role of ROLES) {
  test(`the ${role}'s screens have no serious accessibility violation`, async ({ server, openPhone }) => {
    test.slow();
    const company = generateCompany({ ...getDemoOptions(), repsPerTeam: 2, pastDayCount: 7 });
    const password = randomUUID();
    await runWithoutTriggers(server, () => storeCompany(server, company, password));
    const page = await openPhone({ viewport: SMALLEST_VIEWPORT });
    await signIn(page, { ...company.profiles.find((profile) => profile.role === role), password });

    for (const { name, path } of listScreens(role, company)) {
      await followLink(page, path);

      await expect(page.getByText(/^(Not found|Could not load)$/), name).toHaveCount(0);
      expect.soft(await findViolations(page), name).toEqual([]);
    }
  });
}
