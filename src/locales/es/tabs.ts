import type { tabs as english } from "../en/tabs";

export const tabs: typeof english = {
  Home: "Inicio",
  Tasks: "Tareas",
  Customers: "Clientes",
  Orders: "Pedidos",
  Team: "Equipo",
  Reports: "Informes",
};
