import type { profile as english } from "../en/profile";

export const profile: typeof english = {
  title: "Perfil",
  preferences: "Preferencias",
  language: "Idioma",
  languages: {
    device: "Automático",
    en: "English",
    es: "Español",
  },
  theme: "Tema",
  themes: {
    system: "Sistema",
    light: "Claro",
    dark: "Oscuro",
  },
  signOut: "Cerrar sesión",
  signOutTitle: "¿Cerrar sesión?",
  signOutMessage: "Necesitarás conexión para volver a entrar.",
};
