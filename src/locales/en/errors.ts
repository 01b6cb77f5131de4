export const errors = {
  connection: "This needs a connection. Check your signal and try again.",
  storage: "Not saved: this phone's storage is full. Free some space and try again.",
  unexpected: "Something went wrong. Try again.",
  invalidFields: "Check the fields marked in red.",
  loadFailed: "Could not load",
  needsConnection: "Needs a connection",
  notOnPhone: "This is not on your phone yet. It loads when you have a connection.",
  notFound: "Not found",
  notFoundHint: "It may have been deleted, or it belongs to someone else.",
  crashTitle: "Something went wrong",
  crashMessage: "Everything you saved is safe.",
  backToHome: "Back to Home",
};
