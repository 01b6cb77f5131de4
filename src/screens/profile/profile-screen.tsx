import IconAdjustments from "@tabler/icons-react-native/IconAdjustments";
import IconId from "@tabler/icons-react-native/IconId";
import IconLogout from "@tabler/icons-react-native/IconLogout";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Field } from "@/components/forms/field";
import { DeletionRequestCard } from "@/components/profile/deletion-request-card";
import { Screen } from "@/components/templates/screen";
import { ScrollContent } from "@/components/templates/scroll-content";
import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { CardBody, SectionCard } from "@/components/ui/card";
import { ChoiceGroup } from "@/components/ui/choice-group";
import { DetailField } from "@/components/ui/detail-field";
import { HeaderCard } from "@/components/ui/header-card";
import { useActor, useCompany } from "@/contexts/account-context";
import { useSession } from "@/contexts/session-context";
import { THEME_PREFERENCES, useTheme } from "@/contexts/theme-context";
import { useWorkspace } from "@/contexts/workspace-context";
import { useOutboxEntries } from "@/hooks/data/use-outbox";
import { useTeamName } from "@/hooks/use-teams";
import { askConfirmation } from "@/lib/confirmation";
import { LOCALES, type Locale } from "@domain";

const LANGUAGE_CHOICES = ["device", ...LOCALES] as const;

function PreferencesCard(): ReactElement {
  const { t } = useTranslation();
  const actor = useActor();
  const theme = useTheme();
  const { runTransaction } = useWorkspace();

  function saveLocale(locale: Locale | null): Promise<void> {
    return runTransaction(async (transaction) => {
      const profile = await transaction.getRecord("profiles", actor.id);
      if (profile) transaction.setRecord("profiles", { ...profile, locale });
    });
  }

  return (
    <SectionCard icon={IconAdjustments} title={t("profile.preferences")}>
      <CardBody>
        <Field label={t("profile.language")}>
          <ChoiceGroup
            label={t("profile.language")}
            options={LANGUAGE_CHOICES.map((value) => ({ value, label: t(`profile.languages.${value}`) }))}
            value={actor.locale ?? "device"}
            onChange={(choice) => saveLocale(choice === "device" ? null : choice)}
          />
        </Field>
        <Field label={t("profile.theme")}>
          <ChoiceGroup
            label={t("profile.theme")}
            options={THEME_PREFERENCES.map((value) => ({ value, label: t(`profile.themes.${value}`) }))}
            value={theme.preference}
            onChange={theme.setPreference}
          />
        </Field>
      </CardBody>
    </SectionCard>
  );
}

function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const unsentCount = useOutboxEntries().length;

  async function signOut(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t("profile.signOutTitle"),
      message: unsentCount > 0 ? t("auth.unsentKept", { count: unsentCount }) : t("profile.signOutMessage"),
      confirmLabel: t("profile.signOut"),
      isDestructive: unsentCount > 0,
    });
    if (isConfirmed) await session.signOut();
  }

  return <Button variant="outline" icon={IconLogout} label={t("profile.signOut")} onPress={signOut} />;
}

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const actor = useActor();
  const company = useCompany();
  const getTeamName = useTeamName();
  return (
    <Screen title={t("profile.title")}>
      <ScrollContent>
        <HeaderCard
          title={actor.full_name}
          subtitle={actor.email}
          leading={<Avatar name={actor.full_name} variant="header" />}
        />
        <SectionCard icon={IconId} title={company.name}>
          <CardBody>
            <DetailField label={t("common.role")} value={t(`roles.${actor.role}`)} />
            <DetailField label={t("common.team")} value={getTeamName(actor.team_id)} />
          </CardBody>
        </SectionCard>
        <PreferencesCard />
        <DeletionRequestCard />
        <SignOutButton />
      </ScrollContent>
    </Screen>
  );
}
