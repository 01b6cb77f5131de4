export const roles = {
  rep: "Rep",
  manager: "Manager",
  admin: "Admin",
};
