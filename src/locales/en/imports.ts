export const imports = { refusals: {} };
