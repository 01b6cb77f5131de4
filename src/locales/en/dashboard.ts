export const dashboard = {
  noActivity: "No activity yet today.",
  monthTarget: "{{month}} target",
  noTarget: "No target set",
  targetProgress: "Target progress",
  approved: "approved",
  approvedOf: "approved of {{amount}}",
  awaitingAmount: "{{amount}} awaiting approval",
  pace: {
    reached: "Target reached",
    ahead: "{{amount}} ahead of pace",
    even: "On pace",
    behind: "{{amount}} behind pace",
    missed: "{{amount}} short of the target",
  },
  requiredPerDay_one: "{{amount}} needed today, the last day",
  requiredPerDay_other: "{{amount}} a day needed for the {{count, number}} days left",
};
