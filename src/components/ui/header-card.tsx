import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Card, CardBody } from "./card";
import { Text } from "./text";

interface HeaderCardProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** The record's main actions. */
  children?: ReactNode;
}

/** The first card of a detail screen. */
export function HeaderCard({ title, subtitle, leading, trailing, children }: HeaderCardProps): ReactElement {
  return (
    <Card>
      <CardBody>
        <View className="flex-row items-center gap-3">
          {leading}
          <View className="flex-1">
            <Text role="heading" variant="title" className="leading-6">
              {title}
            </Text>
            {Boolean(subtitle) && (
              <Text variant="small" color="neutral">
                {subtitle}
              </Text>
            )}
          </View>
          <View className="items-end gap-1">{trailing}</View>
        </View>
        {children}
      </CardBody>
    </Card>
  );
}
