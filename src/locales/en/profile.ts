export const profile = {
  title: "Profile",
  preferences: "Preferences",
  language: "Language",
  languages: {
    device: "Automatic",
    en: "English",
    es: "Español",
  },
  theme: "Theme",
  themes: {
    system: "System",
    light: "Light",
    dark: "Dark",
  },
  signOut: "Sign out",
  signOutTitle: "Sign out?",
  signOutMessage: "You will need a connection to sign in again.",
};
