import type { LocationService } from "@/services/types";
import type { Position } from "@domain";
import { CITY_CENTER } from "../demo/city";
import { getCondition } from "./conditions";

function readBrowserPosition(): Promise<Position> {
  return new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude, accuracy: coords.accuracy }),
      (error) => reject(new Error(error.message)),
    );
  });
}

export const locationService: LocationService = {
  async requestPermission() {
    const condition = getCondition("location");
    if (condition !== "browser") return condition !== "denied";
    const permission = await navigator.permissions.query({ name: "geolocation" });
    return permission.state === "granted";
  },

  getPosition() {
    switch (getCondition("location")) {
      case "browser":
        return readBrowserPosition();
      case "granted":
        return Promise.resolve({ ...CITY_CENTER, accuracy: 12 });
      case "denied":
        return Promise.reject(new Error("Location permission is denied."));
      case "no-fix":
        return new Promise<never>(() => {});
    }
  },
};
