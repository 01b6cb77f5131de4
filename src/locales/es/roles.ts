import type { roles as english } from "../en/roles";

export const roles: typeof english = {
  rep: "Comercial",
  manager: "Responsable",
  admin: "Administrador",
};
