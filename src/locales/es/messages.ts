import type { messages as english } from "../en/messages";

export const messages: typeof english = {
  channel: "Canal",
  companyChannel: "Toda la empresa",
  markAllRead: "Marcar todo como leído",
  unreadCount_one: "{{count, number}} mensaje sin leer",
  unreadCount_other: "{{count, number}} mensajes sin leer",
  you: "Tú",
  removed: "Mensaje eliminado",
  empty: "Aún no hay mensajes",
  emptyHint: "Escribe el primero. Lo verán todas las personas de este canal.",
  showEarlier: "Ver mensajes anteriores",
  showLatest: "Ir al último mensaje",
  message: "Mensaje",
  placeholder: "Escribe un mensaje",
  send: "Enviar",
  notSent: "Mensaje no enviado",
  counter: "{{length, number}} / {{limit, number}}",
};
