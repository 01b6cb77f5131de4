import type { startup as english } from "../en/startup";

export const startup: typeof english = {
  invalid_settings: {
    title: "Esta versión no está configurada",
    message: "Se creó sin ajustes válidos para: {{names}}. Pide una versión nueva a tu administrador.",
  },
  pinning_failed: {
    title: "La conexión segura ha fallado",
    message:
      "Esta versión no puede verificar el servidor de la empresa. Pide una actualización a tu administrador. Los cambios sin enviar se conservan en este teléfono.",
  },
  firebase_failed: {
    title: "Roundbook no se ha podido iniciar",
    message: "Comprueba que el teléfono tiene espacio libre, cierra la aplicación y vuelve a abrirla.",
  },
};
