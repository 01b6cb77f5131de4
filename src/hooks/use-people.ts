import { keyBy, sortBy } from "es-toolkit";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useActor } from "@/contexts/account-context";
import { canAccess, foldText, type Profile } from "@domain";
import { useWorkingSet } from "./data/use-working-set";

/** Returns a lookup of display names. Names are never copied onto records, so anonymizing reaches every screen. */
export function usePersonName(): (userId: string) => string {
  const { t } = useTranslation();
  const profiles = useWorkingSet("profiles").data;
  return useMemo(() => {
    const profilesById = keyBy(profiles ?? [], ({ id }) => id);
    return (userId) => {
      const profile = profilesById[userId];
      if (!profile) return t("common.unknownPerson");
      return profile.anonymized ? t("common.formerEmployee") : profile.full_name;
    };
  }, [profiles, t]);
}

/** The active people to whom the user may assign work, including the user, by name. */
export function useAssignablePeople(): Profile[] {
  const actor = useActor();
  const profiles = useWorkingSet("profiles").data;
  return useMemo(() => {
    const people = (profiles ?? []).filter(
      ({ id, active, team_id }) => active && canAccess(actor, { ownerId: id, teamId: team_id }),
    );
    return sortBy(people, [({ full_name }) => foldText(full_name)]);
  }, [actor, profiles]);
}

/** `useAssignablePeople` as picker options. */
export function usePersonOptions(): { value: string; label: string }[] {
  return useAssignablePeople().map(({ id, full_name }) => ({ value: id, label: full_name }));
}
