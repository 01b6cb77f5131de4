export const accounts = {
  refusals: {
    last_admin: "last_admin",
    email_taken: "email_taken",
    user_anonymized: "user_anonymized",
    user_not_invited: "user_not_invited",
    team_unavailable: "team_unavailable",
    team_name_taken: "team_name_taken",
    team_in_use: "team_in_use",
    company_locked: "company_locked",
    request_not_open: "request_not_open",
  },
};
