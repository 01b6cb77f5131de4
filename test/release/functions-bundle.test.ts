import { cp, mkdir, readFile, symlink } from "node:fs/promises";
import path from "node:path";
import { DISPATCH_FUNCTION_NAME } from "@domain";
import {
  copyProject,
  createTemporaryDirectory,
  findDevelopmentValues,
  PROJECT_DIRECTORY,
  removeDirectory,
  runCommand,
} from "./support";

let deployDirectory;
let bundle;

beforeAll(async () => {
  const buildDirectory = await copyProject();
  await runCommand(buildDirectory, ["npm", "run", "build:functions"]);

  deployDirectory = await createTemporaryDirectory();
  await cp(path.join(buildDirectory, "functions/dist"), deployDirectory, { recursive: true });
  await removeDirectory(buildDirectory);
  bundle = await readFile(path.join(deployDirectory, "index.js"), "utf8");
});

afterAll(() => removeDirectory(deployDirectory));

/** Stands in for `npm install`: only the packages that the bundle declares become resolvable. */
async function linkDeclaredDependencies() {
  const { dependencies } = JSON.parse(await readFile(path.join(deployDirectory, "package.json"), "utf8"));
  await mkdir(path.join(deployDirectory, "node_modules"));
  for (const name of Object.keys(dependencies)) {
    const packagePath = path.join("node_modules", name);
    await symlink(path.join(PROJECT_DIRECTORY, packagePath), path.join(deployDirectory, packagePath));
  }
}

test("contains project code only from functions/ and domain/", () => {
  // esbuild precedes each module with its path in a comment.
  const topDirectories = [...bundle.matchAll(/^\/\/ (\w+)\/\S+\.tsx?$/gm)].map(([, directory]) => directory);
  expect(new Set(topDirectories)).toEqual(new Set(["domain", "functions"]));
});

test("contains no development login or project", () => {
  expect(findDevelopmentValues(bundle)).toEqual([]);
});

test("contains no emulator setting or loopback address", () => {
  expect(bundle.match(/emulator|127\.0\.0\.1|\/\/localhost/gi)).toBeNull();
});

test("loads outside the workspace with only its declared dependencies", async () => {
  await linkDeclaredDependencies();
  const script = "JSON.stringify(Object.keys(require('./')))";

  const { stdout } = await runCommand(deployDirectory, [process.execPath, "--print", script], {
    GCLOUD_PROJECT: "acme-sales",
  });

  expect(JSON.parse(stdout)).toEqual(
    expect.arrayContaining([DISPATCH_FUNCTION_NAME, "closeStaleVisits", "markMissedVisits"]),
  );
});
