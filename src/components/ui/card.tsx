import type { ReactElement, ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { mergeClasses } from "@/lib/merge-classes";
import { Icon, type IconGlyph } from "./icon";
import { Text } from "./text";

export function Card({ className, ...props }: ViewProps): ReactElement {
  return (
    <View
      className={mergeClasses("overflow-hidden rounded-lg border border-border bg-card", className)}
      {...props}
    />
  );
}

/** Padded content. Rows go directly into the card instead. */
export function CardBody({ className, ...props }: ViewProps): ReactElement {
  return <View className={mergeClasses("gap-3 p-3", className)} {...props} />;
}

interface CardHeaderProps {
  icon: IconGlyph;
  title: string;
  action?: ReactNode;
}

export function CardHeader({ icon, title, action }: CardHeaderProps): ReactElement {
  return (
    <View className="min-h-12 flex-row items-center gap-2 border-b border-border pl-3">
      <Icon glyph={icon} color="success" />
      <Text role="heading" variant="heading" className="flex-1 py-2">
        {title}
      </Text>
      {action}
    </View>
  );
}

export function SectionCard({
  children,
  ...headerProps
}: CardHeaderProps & { children: ReactNode }): ReactElement {
  return (
    <Card role="group" aria-label={headerProps.title}>
      <CardHeader {...headerProps} />
      {/* The margin hides the last row's separator under the card's border. */}
      <View className="-mb-px">{children}</View>
    </Card>
  );
}
