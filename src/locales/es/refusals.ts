import type { refusals as english } from "../en/refusals";

export const refusals: typeof english = {
  account_inactive: "Cuenta desactivada",
  stale_token: "No se ha podido confirmar tu acceso. Inténtalo de nuevo en un momento.",
  forbidden: "No tienes permiso para hacer esto. Consulta a tu responsable.",
  not_found: "Ya no existe o es de otra persona.",
  invalid_input: "Algunos datos no son válidos. Revísalos y vuelve a intentarlo.",
  invalid_status_move: "El estado ha cambiado entretanto y ya no es posible.",
  record_deleted: "Alguien lo ha eliminado entretanto.",
  customer_unavailable: "El cliente se ha eliminado o ya no es tuyo.",
  owner_unavailable: "Esa persona ya no está activa en tu equipo. Elige a otra.",
  earlier_change_refused:
    "No se pudo enviar un cambio anterior de este registro. Resuélvelo primero en «Pendiente de enviar».",
  order_locked: "El pedido ya se ha enviado y no se puede cambiar.",
  visit_in_progress: "Termina primero la visita en curso",
  visit_already_started: "Esta visita ya se ha iniciado.",
  code_taken: "Otro cliente ya tiene este código.",
  order_changed: "El pedido ha cambiado desde que lo viste. Revísalo y envíalo de nuevo.",
  order_already_decided: "Otra persona ya ha decidido sobre este pedido.",
  order_flagged: "El comercial ha avisado de un error en este pedido. Lee primero la nota.",
};
