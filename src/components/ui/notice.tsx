import IconAlertCircle from "@tabler/icons-react-native/IconAlertCircle";
import IconInfoCircle from "@tabler/icons-react-native/IconInfoCircle";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { AccessibilityInfo, View } from "react-native";
import type { Tone } from "@/constants/colors";
import { Icon } from "./icon";
import { Text } from "./text";

interface NoticeProps {
  tone: Tone;
  title: string;
  message?: string;
  children?: ReactNode;
}

export function Notice({ tone, title, message, children }: NoticeProps): ReactElement {
  const isProblem = tone === "danger" || tone === "warning";

  // VoiceOver and TalkBack do not announce a view because of its "alert" role.
  useEffect(() => {
    if (isProblem) AccessibilityInfo.announceForAccessibility(title);
  }, [isProblem, title]);

  return (
    <View role={isProblem ? "alert" : "status"} className={`flex-row gap-2 rounded-lg p-3 bg-${tone}-tint`}>
      <Icon glyph={isProblem ? IconAlertCircle : IconInfoCircle} color={tone} />
      <View className="flex-1 gap-1">
        <Text variant="label" color={tone} className="font-semibold">
          {title}
        </Text>
        {message !== undefined && <Text variant="small">{message}</Text>}
        {children}
      </View>
    </View>
  );
}
