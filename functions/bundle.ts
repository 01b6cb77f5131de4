import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { pick } from "es-toolkit";
import { context, type BuildContext } from "esbuild";
import rootPackage from "../package.json";

const RUNTIME_DEPENDENCIES = ["firebase-admin", "firebase-functions"] as const;

/**
 * Bundles `entryPath` into `outputDirectory` as a package that installs outside this workspace.
 * The caller disposes of the returned context, or watches with it.
 */
export async function bundleFunctions(entryPath: string, outputDirectory: string): Promise<BuildContext> {
  const manifest = {
    name: "roundbook-functions",
    private: true,
    main: "index.js",
    engines: { node: "22" },
    dependencies: pick(rootPackage.devDependencies, RUNTIME_DEPENDENCIES),
  };
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, "package.json"), JSON.stringify(manifest, null, 2));

  const buildContext = await context({
    entryPoints: [entryPath],
    outfile: path.join(outputDirectory, manifest.main),
    bundle: true,
    platform: "node",
    format: "cjs",
    target: "node20",
    external: [...RUNTIME_DEPENDENCIES],
  });
  await buildContext.rebuild();
  return buildContext;
}
