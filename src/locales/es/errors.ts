import type { errors as english } from "../en/errors";

export const errors: typeof english = {
  connection: "Hace falta conexión. Comprueba la cobertura y vuelve a intentarlo.",
  storage: "No se ha guardado: el teléfono no tiene espacio. Libera espacio y vuelve a intentarlo.",
  unexpected: "Algo ha fallado. Vuelve a intentarlo.",
  invalidFields: "Revisa los campos marcados en rojo.",
  loadFailed: "No se ha podido cargar",
  needsConnection: "Hace falta conexión",
  notOnPhone: "Aún no está en tu teléfono. Se cargará cuando tengas conexión.",
  notFound: "No encontrado",
  notFoundHint: "Puede que se haya eliminado o que sea de otra persona.",
  crashTitle: "Algo ha fallado",
  crashMessage: "Todo lo que guardaste está a salvo.",
  backToHome: "Volver al inicio",
};
