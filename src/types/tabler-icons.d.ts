// The package exports each icon from its own path, but its declarations for those paths do not resolve.
declare module "@tabler/icons-react-native/*" {
  import type { ComponentType } from "react";

  const Icon: ComponentType<{ size?: number; color?: string; strokeWidth?: number }>;
  export default Icon;
}
