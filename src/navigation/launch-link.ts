import type { RouteName } from "./types";

const startedNavigators = new Set<RouteName>();

/** Only a navigator's first mount follows the launch link: not the next sign-in, nor the restart after a crash. */
export function claimLaunchLink(initialRouteName: RouteName): boolean {
  const isFirstMount = !startedNavigators.has(initialRouteName);
  startedNavigators.add(initialRouteName);
  return isFirstMount;
}

/** Android can launch the app again, with another link, in the same process. */
export function resetLaunchLink(): void {
  startedNavigators.clear();
}
