import type { StackParams } from "@/navigation/types";

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
