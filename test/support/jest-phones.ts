import { HeadlessPhone } from "./headless-phone";

/** Returns a function that signs a user in on a new headless phone, which is closed after the test. */
export function setUpPhones(server) {
  const phones: HeadlessPhone[] = [];
  afterEach(() => Promise.all(phones.splice(0).map((phone) => phone.close())));

  return async function openPhone(user, { clockErrorMs = 0 } = {}) {
    const phone = new HeadlessPhone(server.ports);
    phone.clockErrorMs = clockErrorMs;
    phones.push(phone);
    await phone.signIn(user);
    return phone;
  };
}
