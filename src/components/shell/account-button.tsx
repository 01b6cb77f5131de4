import { useNavigation } from "@react-navigation/native";
import IconSettings from "@tabler/icons-react-native/IconSettings";
import IconUser from "@tabler/icons-react-native/IconUser";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";
import { MenuSheet } from "@/components/ui/action-menu";
import { Avatar } from "@/components/ui/avatar";
import { useActor } from "@/contexts/account-context";
import { useDisclosure } from "@/hooks/use-disclosure";

/** Opens Profile. For an admin it opens a menu with Profile and Admin. */
export function AccountButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actor = useActor();
  const menu = useDisclosure();
  const openProfile = () => navigation.navigate("Profile");

  return (
    <>
      <Pressable
        role="button"
        aria-label={t("common.account")}
        onPress={actor.role === "admin" ? menu.open : openProfile}
        className="mr-1 h-11 w-11 items-center justify-center active:opacity-70"
      >
        <Avatar name={actor.full_name} variant="user" />
      </Pressable>
      {menu.isOpen && (
        <MenuSheet
          title={actor.full_name}
          onClose={menu.close}
          items={[
            { label: t("profile.title"), icon: IconUser, onPress: openProfile },
            { label: t("common.admin"), icon: IconSettings, onPress: () => navigation.navigate("Admin") },
          ]}
        />
      )}
    </>
  );
}
