export const tabs = {
  Home: "Home",
  Tasks: "Tasks",
  Customers: "Customers",
  Orders: "Orders",
  Team: "Team",
  Reports: "Reports",
};
