import type { integration as english } from "../en/integration";

export const integration: typeof english = {
  internalSystem: "Sistema interno",
  reference: "Referencia",
  adminRetries: "Un administrador puede reenviarlo. No hace falta un pedido nuevo.",
  attempt: "Intento {{attempt}}",
  attemptCount_one: "{{count, number}} intento",
  attemptCount_other: "{{count, number}} intentos",
  failedCount_one: "{{count, number}} pedido no se pudo sincronizar",
  failedCount_other: "{{count, number}} pedidos no se pudieron sincronizar",
  retryAll: "Reintentar todos",
  send: "Enviar",
  groups: { blocked: "Por atender", queued: "En cola", events: "Recientes" },
  phases: {
    held: "En espera",
    sending: "Enviando",
    retrying: "Reintentando",
    failed: "Fallido",
    synced: "Sincronizado",
  },
  summaries: {
    held: "Debe enviarlo un administrador.",
    sending: "De camino al sistema interno.",
    retrying: "Falló el envío. Próximo intento: {{time}}.",
    failed_one: "Falló tras {{count, number}} intento.",
    failed_other: "Falló tras {{count, number}} intentos.",
    synced: "El sistema interno ya tiene este pedido.",
  },
  outcomes: {
    accepted: "Pedido recibido",
    redirected: "La dirección redirige a otro sitio",
    unauthorized: "El sistema denegó el acceso",
    refused: "El sistema no aceptó el pedido",
    server_error: "El sistema tuvo un error",
    timeout: "El sistema no respondió a tiempo",
    insecure: "La conexión no era segura",
    unreachable: "No se pudo conectar con el sistema",
  },
  notConfigured: {
    title: "El sistema interno no está conectado",
    message:
      "Los pedidos aprobados esperan aquí. Pide al equipo de informática que configure su dirección HTTPS y vuelve para enviarlos.",
  },
  held: {
    title_one: "{{count, number}} pedido en espera de envío",
    title_other: "{{count, number}} pedidos en espera de envío",
    release: "Enviar pedidos en espera",
    confirmTitle_one: "¿Enviar {{count, number}} pedido?",
    confirmTitle_other: "¿Enviar {{count, number}} pedidos?",
    confirmMessage:
      "Se enviará todo lo aprobado antes de conectar el sistema interno. Si alguien ya introdujo allí un pedido a mano, podría aparecer dos veces.",
  },
  toasts: {
    sending: "Enviando {{number}}…",
    synced: "{{number}} ha llegado al sistema interno.",
    failed: "{{number}} no se pudo sincronizar. {{outcome}}.",
    alreadyQueued: "{{number}} ya se envió o está de camino.",
    queued_one: "{{count, number}} pedido en cola. El envío empieza en menos de un minuto.",
    queued_other: "{{count, number}} pedidos en cola. El envío empieza en menos de un minuto.",
  },
  empty: {
    blocked: {
      title: "Nada por atender",
      description: "Un pedido aparece aquí si sigue fallando tras tres reintentos automáticos.",
    },
    queued: {
      title: "No hay nada en cola",
      description: "Los pedidos aparecen aquí mientras se envían o esperan un reintento.",
    },
    events: {
      title: "Aún no hay intentos",
      description: "Aquí aparece cada intento de enviar un pedido aprobado.",
    },
  },
  refusals: {
    integration_not_configured:
      "El sistema interno no está conectado. Pide al equipo de informática que configure su dirección.",
  },
};
