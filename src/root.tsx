import "../global.css";
import type { ReactElement } from "react";
import { Text } from "react-native";
import type { FirebaseConnection } from "@/api/connection";
import { ServicesContext } from "@/contexts/services-context";
import type { Services } from "@/services/types";

export interface RootProps {
  services: Services;
  firebase: FirebaseConnection;
}

export function Root({ services }: RootProps): ReactElement {
  return (
    <ServicesContext value={services}>
      <Text className="text-2xl font-bold">Roundbook</Text>
    </ServicesContext>
  );
}
