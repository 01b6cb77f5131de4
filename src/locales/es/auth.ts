import type { auth as english } from "../en/auth";

export const auth: typeof english = {
  signIn: "Iniciar sesión",
  signInSubtitle: "Entra con tu cuenta de trabajo",
  email: "Correo del trabajo",
  emailPlaceholder: "nombre@empresa.com",
  password: "Contraseña",
  showCharacters: "Mostrar caracteres",
  hideCharacters: "Ocultar caracteres",
  invitationOnly: "Solo se accede con invitación.",
  sessionExpired: "Tu sesión ha terminado. Vuelve a iniciarla.",
  unsentKept_one:
    "Hay {{count, number}} cambio sin enviar. Se queda en este teléfono hasta que vuelvas a entrar.",
  unsentKept_other:
    "Hay {{count, number}} cambios sin enviar. Se quedan en este teléfono hasta que vuelvas a entrar.",
  failures: {
    wrong_credentials: "Credenciales incorrectas",
    account_deactivated: "Cuenta desactivada",
    too_many_attempts: "Demasiados intentos. Espera unos minutos y vuelve a intentarlo.",
    link_expired: "Este enlace ha caducado. Pide uno nuevo.",
    link_invalid: "Este enlace ya se ha usado o está incompleto. Pide uno nuevo.",
    weak_password: "Esta contraseña es demasiado débil. Elige una más larga.",
  },
};
