import type { Coordinates } from "@domain";

export const CITY_CENTER: Coordinates = { lat: 39.9612, lng: -82.9988 };

export const AREAS = [
  "Old Town",
  "Northside",
  "Docklands",
  "Eastgate",
  "Hillcrest",
  "Riverside",
  "Westfield",
  "Southbank",
];

export const STREETS = [
  "Linden Road",
  "Mill Lane",
  "Harbour Street",
  "Canal Walk",
  "Station Road",
  "Market Square",
  "Foundry Street",
  "Chestnut Avenue",
  "Bridge Street",
  "College Row",
  "Ferry Lane",
];
