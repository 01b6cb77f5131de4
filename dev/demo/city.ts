import type { Coordinates } from "@domain";

export const CITY_CENTER: Coordinates = { lat: 39.9612, lng: -82.9988 };
