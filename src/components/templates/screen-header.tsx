import { useNavigation } from "@react-navigation/native";
import IconArrowLeft from "@tabler/icons-react-native/IconArrowLeft";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AccountButton } from "@/components/shell/account-button";
import { IconButton } from "@/components/ui/icon-button";
import { Spinner } from "@/components/ui/spinner";
import { Text } from "@/components/ui/text";
import { useDelayedFlag } from "@/hooks/use-delayed-flag";

const SPINNER_DELAY_MS = 700;

interface ScreenHeaderProps {
  title: string;
  isTab: boolean;
  isRefreshing: boolean;
  children: ReactNode;
}

export function ScreenHeader({ title, isTab, isRefreshing, children }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isSlow = useDelayedFlag(isRefreshing, SPINNER_DELAY_MS);
  return (
    <View className="border-b border-border bg-card" style={{ paddingTop: insets.top }}>
      <View className="min-h-14 flex-row items-center gap-1 px-2">
        {!isTab && (
          <IconButton icon={IconArrowLeft} label={t("common.back")} onPress={() => navigation.goBack()} />
        )}
        <Text
          role="heading"
          variant="title"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          className="flex-1 pl-2"
        >
          {title}
        </Text>
        {isSlow && <Spinner />}
        {children}
        {isTab && <AccountButton />}
      </View>
    </View>
  );
}
