import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from "expo-location";
import { location } from "@/services/location";

jest.mock("expo-location", () => ({
  Accuracy: jest.requireActual("expo-location").Accuracy,
  getCurrentPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

test.each([true, false])("returns %s from the foreground permission request", async (granted) => {
  requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted });
  expect(await location.requestPermission()).toBe(granted);
});

test("keeps only the coordinates and the accuracy of a fix", async () => {
  getCurrentPositionAsync.mockResolvedValueOnce({
    coords: { latitude: 40.4168, longitude: -3.7038, accuracy: 12, altitude: 650, speed: 1.4 },
  });
  expect(await location.getPosition()).toEqual({ lat: 40.4168, lng: -3.7038, accuracy: 12 });
});
