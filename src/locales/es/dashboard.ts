import type { dashboard as english } from "../en/dashboard";

export const dashboard: typeof english = {
  noActivity: "Todavía no hay actividad hoy.",
  monthTarget: "Objetivo de {{month}}",
  noTarget: "Sin objetivo",
  targetProgress: "Progreso del objetivo",
  approved: "aprobado",
  approvedOf: "aprobado de {{amount}}",
  awaitingAmount: "{{amount}} por aprobar",
  pace: {
    reached: "Objetivo alcanzado",
    ahead: "{{amount}} por encima del ritmo",
    even: "Al ritmo previsto",
    behind: "{{amount}} por debajo del ritmo",
    missed: "Faltaron {{amount}} para el objetivo",
  },
  requiredPerDay_one: "Faltan {{amount}} hoy, el último día",
  requiredPerDay_other: "Faltan {{amount}} al día en los {{count, number}} días restantes",
};
