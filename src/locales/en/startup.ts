export const startup = {
  invalid_settings: {
    title: "This build is not set up",
    message: "It was made without valid settings for: {{names}}. Ask your administrator for a new version.",
  },
  pinning_failed: {
    title: "Secure connection failed",
    message:
      "This version cannot verify the company's server. Ask your administrator for an update. Unsent changes stay on this phone.",
  },
  firebase_failed: {
    title: "Roundbook could not start",
    message: "Check that the phone has free storage, then close the app and open it again.",
  },
};
