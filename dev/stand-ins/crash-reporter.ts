import type { CrashReporter } from "@/services/types";

/** Reports to the console, where an error also fails a browser test. */
export const crashReporter: CrashReporter = {
  reportError: (error) => console.error("Crash report:", error),
};
