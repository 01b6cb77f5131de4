import type { ReactElement } from "react";
import { Text } from "./text";

export function SectionHeading({ title }: { title: string }): ReactElement {
  return (
    <Text role="heading" variant="label" className="bg-muted px-3 py-1.5 font-semibold">
      {title}
    </Text>
  );
}
