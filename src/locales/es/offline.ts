import type { offline as english } from "../en/offline";

export const offline: typeof english = {
  banner: "Sin conexión – se sincronizará",
  insecure: "La conexión segura ha fallado",
  insecureHint: "Prueba otra red. Si continúa, avisa a tu administrador.",
  reconnecting: "Reconectando",
  sending: "Enviando cambios",
  downloading: "Preparando el trabajo sin conexión",
  waitingCount_one: "{{count, number}} en espera",
  waitingCount_other: "{{count, number}} en espera",
  refusedCount_one: "{{count, number}} cambio no se ha podido enviar",
  refusedCount_other: "{{count, number}} cambios no se han podido enviar",
  notSent: "Aún sin enviar",
  outboxTitle: "Pendiente de enviar",
  allSent: "Todo está enviado",
  allSentHint: "Los cambios hechos sin conexión esperan aquí.",
  blockedBy: "Espera a «{{name}}», que no se ha podido enviar.",
  fix: "Corregir",
  saveAsNew: "Guardar como nuevo",
  discardTitle: "¿Descartar este cambio?",
  discardMessage: "Se perderá tu cambio sin enviar en «{{name}}».",
  kinds: {
    customers: "Cliente",
    orders: "Pedido",
    tasks: "Tarea",
    visits: "Visita",
  },
  operations: {
    create: "Alta",
    update: "Cambio",
    delete: "Eliminación",
  },
  conflict: {
    won: "{{kind}} «{{name}}»: otra persona también hizo cambios. Se ha conservado el tuyo.",
    lost: "{{kind}} «{{name}}»: otra persona hizo cambios después. Se ha conservado el suyo.",
  },
};
