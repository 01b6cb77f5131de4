import IconRoute from "@tabler/icons-react-native/IconRoute";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { useIsConnectionInsecure } from "@/hooks/data/use-network-status";

/** Keeps the button under the focused field clear of the keyboard. */
const BUTTON_CLEARANCE = 120;

/** The centred card of the signed-out screens. */
export function AuthLayout({ subtitle, children }: { subtitle: string; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isInsecure = useIsConnectionInsecure();
  return (
    <KeyboardAwareScrollView
      keyboardShouldPersistTaps="handled"
      bottomOffset={BUTTON_CLEARANCE}
      contentContainerStyle={{ flexGrow: 1, paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <View className="w-full max-w-md grow justify-center gap-3 self-center p-4">
        <Card className="gap-4 p-5">
          <View className="items-center pt-2">
            <View className="mb-3 h-16 w-16 items-center justify-center rounded-2xl bg-success-fill">
              <Icon glyph={IconRoute} size={36} color="on-fill" />
            </View>
            <Text role="heading" variant="figure">
              {t("common.appName")}
            </Text>
            <Text variant="small" color="neutral" className="text-center">
              {subtitle}
            </Text>
          </View>
          {isInsecure && (
            <Notice tone="danger" title={t("offline.insecure")} message={t("offline.insecureHint")} />
          )}
          {children}
        </Card>
        <Text variant="caption" color="neutral" className="text-center">
          {t("auth.invitationOnly")}
        </Text>
      </View>
    </KeyboardAwareScrollView>
  );
}
