import type { admin as english } from "../en/admin";

export const admin: typeof english = {
  sections: { people: "Personas", sales: "Ventas", company: "Empresa" },
  entries: {
    Users: { title: "Usuarios", hint: "Invitar, cambiar de rol o equipo, desactivar" },
    Teams: { title: "Equipos", hint: "Los equipos y sus responsables" },
    Handover: { title: "Traspasar clientes", hint: "Pasar clientes y trabajo abierto a otra persona" },
    DeletionRequests: { title: "Solicitudes de borrado", hint: "Solicitudes para borrar datos personales" },
    Products: { title: "Productos", hint: "Añadir, editar y archivar" },
    Targets: { title: "Objetivos", hint: "Por comercial y mes" },
    Import: { title: "Importar", hint: "Productos, clientes o usuarios desde un CSV" },
    IntegrationLog: { title: "Registro de integración", hint: "Pedidos enviados al sistema interno" },
    Company: { title: "Ajustes de la empresa", hint: "Nombre, moneda y zona horaria" },
  },
  attention: {
    title: "Requiere atención",
    empty: "No tienes nada pendiente.",
    DeletionRequests_one: "{{count, number}} solicitud de borrado",
    DeletionRequests_other: "{{count, number}} solicitudes de borrado",
    IntegrationLog_one: "{{count, number}} pedido sin sincronizar",
    IntegrationLog_other: "{{count, number}} pedidos sin sincronizar",
    Users_one: "{{count, number}} invitación sin enviar",
    Users_other: "{{count, number}} invitaciones sin enviar",
    Teams_one: "{{count, number}} equipo sin responsable",
    Teams_other: "{{count, number}} equipos sin responsable",
  },
  setup: {
    title: "Configura tu empresa",
    progress: "{{doneCount}} de {{stepCount}} pasos hechos",
    done: "Hecho",
    teams: { title: "Crea un equipo", hint: "Cada comercial y responsable pertenece a uno" },
    products: { title: "Añade tus productos", hint: "Uno a uno o desde una lista de precios" },
    users: { title: "Invita a tu gente", hint: "Responsables y comerciales de cada equipo" },
    customers: {
      title: "Trae a tus clientes",
      hint: "Importa un archivo o deja que los añadan los comerciales",
    },
    targets: { title: "Fija objetivos mensuales", hint: "Cada comercial ve su avance en Inicio" },
  },
  company: {
    currency: "Moneda",
    time_zone: "Zona horaria",
    unlocked:
      "Los días, los meses y los números de pedido siguen esta zona horaria. La moneda y la zona horaria quedan fijadas al enviarse el primer pedido.",
    locked: "La moneda y la zona horaria ya no se pueden cambiar, porque hay pedidos enviados.",
  },
};
