export const auth = {
  signIn: "Sign in",
  signInSubtitle: "Sign in with your work account",
  email: "Work e-mail",
  emailPlaceholder: "name@company.com",
  password: "Password",
  showCharacters: "Show characters",
  hideCharacters: "Hide characters",
  invitationOnly: "Accounts are by invitation only.",
  sessionExpired: "Your session has ended. Sign in again.",
  unsentKept_one:
    "{{count, number}} change has not been sent. It stays on this phone until you sign in again.",
  unsentKept_other:
    "{{count, number}} changes have not been sent. They stay on this phone until you sign in again.",
  failures: {
    wrong_credentials: "Wrong credentials",
    account_deactivated: "Account deactivated",
    too_many_attempts: "Too many attempts. Wait a few minutes and try again.",
    link_expired: "This link has expired. Ask for a new one.",
    link_invalid: "This link has already been used or is incomplete. Ask for a new one.",
    weak_password: "This password is too weak. Choose a longer one.",
  },
};
