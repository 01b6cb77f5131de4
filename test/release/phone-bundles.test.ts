import { readFile } from "node:fs/promises";
import path from "node:path";
import {
  createTemporaryDirectory,
  findDevelopmentValues,
  PROJECT_DIRECTORY,
  RELEASE_SETTINGS,
  removeDirectory,
  runCommand,
} from "./support";

const EXPORT_TIMEOUT_MS = 1_200_000;

let outputDirectory;

function readExportedFile(relativePath) {
  return readFile(path.join(outputDirectory, relativePath), "utf8");
}

beforeAll(async () => {
  outputDirectory = await createTemporaryDirectory();
  // The assertions read JavaScript, and the Hermes compiler has no build for Linux on Arm.
  const options = ["--no-bytecode", "--source-maps", "--output-dir", outputDirectory];
  await runCommand(
    PROJECT_DIRECTORY,
    ["npx", "expo", "export", "--platform", "ios", "--platform", "android", ...options],
    RELEASE_SETTINGS,
  );
}, EXPORT_TIMEOUT_MS);

afterAll(() => removeDirectory(outputDirectory));

describe.each(["ios", "android"])("the %s bundle", (platform) => {
  let bundle;
  let modules;
  let projectModules;

  beforeAll(async () => {
    const bundlePath = JSON.parse(await readExportedFile("metadata.json")).fileMetadata[platform].bundle;
    const { sources, sourcesContent } = JSON.parse(await readExportedFile(`${bundlePath}.map`));
    bundle = await readExportedFile(bundlePath);
    modules = sources.map((sourcePath, index) => ({ sourcePath, source: sourcesContent[index] }));
    projectModules = modules.filter(({ sourcePath }) => /^\/(?!.*node_modules\/).*\.tsx?$/.test(sourcePath));
  });

  test("contains project code only from the entry, src/ and domain/", () => {
    const topLevelNames = projectModules.map(({ sourcePath }) => sourcePath.split("/")[1]);
    expect(new Set(topLevelNames)).toEqual(new Set(["index.ts", "src", "domain"]));
  });

  test("contains no development login or project", () => {
    expect(findDevelopmentValues(bundle)).toEqual([]);
  });

  // Libraries mention emulators and localhost themselves, so only the project's modules are searched.
  test("contains no emulator setting or loopback address", () => {
    const matchingModules = projectModules.filter(({ source }) =>
      /emulator|localhost|127\.0\.0\.1/i.test(source),
    );
    expect(matchingModules.map(({ sourcePath }) => sourcePath)).toEqual([]);
  });

  test("omits Expo's fetch, which would bypass key pinning", () => {
    expect(modules.some(({ sourcePath }) => sourcePath.includes("expo/src/winter/fetch/"))).toBe(false);
  });

  test("uses Firebase Auth's React Native build", () => {
    expect(modules.some(({ sourcePath }) => sourcePath.includes("@firebase/auth/dist/rn/"))).toBe(true);
  });
});
