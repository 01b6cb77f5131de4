export const integration = {
  refusals: {
    integration_not_configured: "integration_not_configured",
  },
};
