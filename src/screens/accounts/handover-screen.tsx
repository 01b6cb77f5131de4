import IconAlertCircle from "@tabler/icons-react-native/IconAlertCircle";
import IconBriefcase from "@tabler/icons-react-native/IconBriefcase";
import IconUsers from "@tabler/icons-react-native/IconUsers";
import { unionBy } from "es-toolkit";
import type { ReactElement } from "react";
import { useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { BULK_REQUEST_TIMEOUT_MS } from "@/api/request";
import { CustomerSelectionField } from "@/components/accounts/customer-selection-field";
import { InactiveOwnerRow } from "@/components/accounts/inactive-owner-row";
import { OpenWorkSummary } from "@/components/accounts/open-work-summary";
import { ChoiceField } from "@/components/forms/choice-field";
import { FormTemplate } from "@/components/templates/form-template";
import { CardBody, SectionCard } from "@/components/ui/card";
import type { Option } from "@/components/ui/option";
import { useWorkspace } from "@/contexts/workspace-context";
import { HANDOVER_SCOPES, useHandoverForm, type HandoverValues } from "@/hooks/accounts/use-handover-form";
import { useInactiveOwners } from "@/hooks/accounts/use-inactive-owners";
import { useOpenWorkCounts } from "@/hooks/accounts/use-open-work-counts";
import { useCloseScreen } from "@/hooks/use-close-screen";
import { useAssignablePeople, usePersonName } from "@/hooks/use-people";
import { useTeamName } from "@/hooks/use-teams";
import { askConfirmation } from "@/lib/confirmation";
import { joinDetails } from "@/lib/format";
import { showToast } from "@/lib/toast";
import type { RouteProps } from "@/navigation/types";
import type { Profile } from "@domain";

interface HandoverCardProps {
  control: Control<HandoverValues, unknown, HandoverValues>;
  ownerId: string;
}

function InactiveOwnersCard({ onPick }: { onPick: (ownerId: string) => void }): ReactElement | null {
  const { t } = useTranslation();
  const owners = useInactiveOwners().data ?? [];
  if (owners.length === 0) return null;
  return (
    <SectionCard icon={IconAlertCircle} title={t("admin.attention.title")}>
      {owners.map((owner) => (
        <InactiveOwnerRow key={owner.id} owner={owner} onPress={() => onPick(owner.id)} />
      ))}
    </SectionCard>
  );
}

function PeopleCard({ control, ownerId }: HandoverCardProps): ReactElement {
  const { t } = useTranslation();
  const people = useAssignablePeople();
  const getPersonName = usePersonName();
  const getTeamName = useTeamName();

  function buildOption({ id, full_name, role, team_id }: Profile): Option {
    return {
      value: id,
      label: full_name,
      description: joinDetails(t(`roles.${role}`), getTeamName(team_id)),
    };
  }
  // A deactivated owner is an option only while chosen.
  const chosenOwnerOptions = ownerId ? [{ value: ownerId, label: getPersonName(ownerId) }] : [];
  const ownerOptions = unionBy(people.map(buildOption), chosenOwnerOptions, ({ value }) => value);
  const recipients = people.filter(({ id, team_id }) => id !== ownerId && team_id !== null);

  return (
    <SectionCard icon={IconUsers} title={t("admin.sections.people")}>
      <CardBody>
        <ChoiceField
          control={control}
          name="owner_id"
          label={t("accounts.handover.from")}
          presentation="sheet"
          options={ownerOptions}
        />
        <ChoiceField
          control={control}
          name="recipient_id"
          label={t("accounts.handover.to")}
          presentation="sheet"
          options={recipients.map(buildOption)}
        />
      </CardBody>
    </SectionCard>
  );
}

function ScopeCard({ control, ownerId }: HandoverCardProps): ReactElement {
  const { t } = useTranslation();
  const scope = useWatch({ control, name: "scope" });
  const openWork = useOpenWorkCounts(ownerId);
  return (
    <SectionCard icon={IconBriefcase} title={t("accounts.openWork.title")}>
      <CardBody>
        <ChoiceField
          control={control}
          name="scope"
          label={t("accounts.handover.scope")}
          hint={t(`accounts.handover.scopeHints.${scope}`)}
          presentation="inline"
          options={HANDOVER_SCOPES.map((value) => ({ value, label: t(`accounts.handover.scopes.${value}`) }))}
        />
        {scope === "all" ? (
          <OpenWorkSummary query={openWork} />
        ) : (
          <CustomerSelectionField
            control={control}
            name="customer_ids"
            label={t("accounts.openWork.customers")}
            ownerId={ownerId}
          />
        )}
      </CardBody>
    </SectionCard>
  );
}

export function HandoverScreen({ route }: RouteProps<"Handover">): ReactElement {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { callFunction } = useWorkspace();
  const getPersonName = usePersonName();
  const form = useHandoverForm(route.params?.repId);
  const { control } = form;
  const ownerId = useWatch({ control, name: "owner_id" });

  async function handOverCustomers({
    owner_id,
    recipient_id,
    scope,
    customer_ids,
  }: HandoverValues): Promise<void> {
    const names = { owner: getPersonName(owner_id), recipient: getPersonName(recipient_id) };
    const isConfirmed = await askConfirmation({
      title:
        scope === "all"
          ? t("accounts.handover.confirmAll", names)
          : t("accounts.handover.confirmSome", { ...names, count: customer_ids.length }),
      message: t("accounts.handover.confirmMessage", names),
      confirmLabel: t("accounts.handover.submit"),
    });
    if (!isConfirmed) return;

    const input = { owner_id, recipient_id, customer_ids: scope === "all" ? null : customer_ids };
    const counts = await callFunction("handOverCustomers", input, BULK_REQUEST_TIMEOUT_MS);
    closeScreen();
    showToast(t("accounts.handover.done", { count: counts.customers }));
  }

  return (
    <FormTemplate
      title={t("customers.handOver")}
      form={form}
      actions={[{ label: t("accounts.handover.submit"), onSubmit: handOverCustomers }]}
    >
      <PeopleCard control={control} ownerId={ownerId} />
      {ownerId ? (
        <ScopeCard control={control} ownerId={ownerId} />
      ) : (
        <InactiveOwnersCard onPick={(id) => form.setValue("owner_id", id, { shouldValidate: true })} />
      )}
    </FormTemplate>
  );
}
