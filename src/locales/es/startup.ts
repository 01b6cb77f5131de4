import type { startup as english } from "../en/startup";

export const startup: typeof english = {};
