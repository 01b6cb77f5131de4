export const integration = {
  internalSystem: "Internal system",
  reference: "Reference",
  adminRetries: "An admin can send it again. There is no need for a new order.",
  attempt: "Attempt {{attempt}}",
  attemptCount_one: "{{count, number}} attempt",
  attemptCount_other: "{{count, number}} attempts",
  failedCount_one: "{{count, number}} order failed to sync",
  failedCount_other: "{{count, number}} orders failed to sync",
  retryAll: "Retry all",
  send: "Send",
  groups: { blocked: "Needs attention", queued: "Queued", events: "Recent" },
  phases: { held: "Waiting", sending: "Sending", retrying: "Retrying", failed: "Failed", synced: "Synced" },
  summaries: {
    held: "Waiting for an admin to send it.",
    sending: "On its way to the internal system.",
    retrying: "Sync failed. Next attempt at {{time}}.",
    failed_one: "Sync failed after {{count, number}} attempt.",
    failed_other: "Sync failed after {{count, number}} attempts.",
    synced: "The internal system has this order.",
  },
  outcomes: {
    accepted: "Order received",
    redirected: "The address redirects elsewhere",
    unauthorized: "The system denied access",
    refused: "The system refused the order",
    server_error: "The system had an error",
    timeout: "The system did not answer in time",
    insecure: "The connection was not secure",
    unreachable: "The system could not be reached",
  },
  notConfigured: {
    title: "The internal system is not connected",
    message:
      "Approved orders wait here. Ask your IT team to set its HTTPS address, then come back to send them.",
  },
  held: {
    title_one: "{{count, number}} order is waiting to be sent",
    title_other: "{{count, number}} orders are waiting to be sent",
    release: "Send waiting orders",
    confirmTitle_one: "Send {{count, number}} order?",
    confirmTitle_other: "Send {{count, number}} orders?",
    confirmMessage:
      "This sends everything that was approved before the internal system was connected. An order that someone has already entered there by hand could appear twice.",
  },
  toasts: {
    sending: "Sending {{number}}…",
    synced: "{{number}} has reached the internal system.",
    failed: "{{number}} failed to sync. {{outcome}}.",
    alreadyQueued: "{{number}} is already sent or on its way.",
    queued_one: "{{count, number}} order queued. Sending starts within a minute.",
    queued_other: "{{count, number}} orders queued. Sending starts within a minute.",
  },
  empty: {
    blocked: {
      title: "Nothing needs attention",
      description: "An order appears here if it still fails after three automatic retries.",
    },
    queued: {
      title: "Nothing is queued",
      description: "Orders appear here while they are being sent or wait for a retry.",
    },
    events: {
      title: "No attempts yet",
      description: "Each attempt to send an approved order is listed here.",
    },
  },
  refusals: {
    integration_not_configured: "The internal system is not connected. Ask your IT team to set its address.",
  },
};
