import type { targets as english } from "../en/targets";

export const targets: typeof english = {
  title: "Objetivos",
  hint: "Los pedidos aprobados y entregados cuentan para el objetivo de cada comercial.",
  placeholder: "Sin objetivo",
  companyTotal: "Total de la empresa",
  copyLastMonth: "Copiar el mes anterior",
  nothingToCopy: "El mes anterior no tiene objetivos que copiar.",
  copied_one: "{{count, number}} objetivo copiado. Guarda para conservarlo.",
  copied_other: "{{count, number}} objetivos copiados. Guarda para conservarlos.",
  replaceTitle: "¿Sustituir los importes de este mes?",
  replaceMessage: "Los comerciales que tenían objetivo el mes anterior pasarán a tener ese importe.",
  replace: "Sustituir",
  saved: "Objetivos guardados",
  noRepsHint: "Invita primero a tus comerciales y después fija aquí sus objetivos.",
};
