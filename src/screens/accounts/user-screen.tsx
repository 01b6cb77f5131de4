import { useNavigation } from "@react-navigation/native";
import IconBriefcase from "@tabler/icons-react-native/IconBriefcase";
import IconId from "@tabler/icons-react-native/IconId";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DeletionReviewCard } from "@/components/accounts/deletion-review-card";
import { LastActivityField } from "@/components/accounts/last-activity-field";
import { OpenWorkSummary } from "@/components/accounts/open-work-summary";
import { ActivationButton, ResendInvitationButton, UserMenu } from "@/components/accounts/user-actions";
import { UserStatusBadge } from "@/components/accounts/user-row";
import { DetailTemplate } from "@/components/templates/detail-template";
import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { CardBody, SectionCard } from "@/components/ui/card";
import { DetailField } from "@/components/ui/detail-field";
import { HeaderCard } from "@/components/ui/header-card";
import { useOpenWorkCounts } from "@/hooks/accounts/use-open-work-counts";
import { useRecord } from "@/hooks/data/use-record";
import { usePersonName } from "@/hooks/use-people";
import { useTeamName } from "@/hooks/use-teams";
import { joinDetails } from "@/lib/format";
import type { RouteProps } from "@/navigation/types";
import { hasOpenWork, isInvited } from "@domain";

function OpenWorkCard({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openWork = useOpenWorkCounts(userId);
  const handoverButton = (
    <Button
      variant="link"
      size="small"
      label={t("accounts.handover.submit")}
      onPress={() => navigation.navigate("Handover", { repId: userId })}
    />
  );
  return (
    <SectionCard
      icon={IconBriefcase}
      title={t("accounts.openWork.title")}
      action={hasOpenWork(openWork.data) && handoverButton}
    >
      <CardBody>
        <OpenWorkSummary query={openWork} />
      </CardBody>
    </SectionCard>
  );
}

export function UserScreen({ route }: RouteProps<"User">): ReactElement {
  const { t } = useTranslation();
  const { id } = route.params;
  const query = useRecord("profiles", id);
  const request = useRecord("deletionRequests", id).data;
  const getPersonName = usePersonName();
  const getTeamName = useTeamName();

  return (
    <DetailTemplate
      title={t("accounts.users.one")}
      query={query}
      renderHeaderActions={(user) =>
        !user.anonymized && <UserMenu user={user} hasOpenRequest={request?.status === "open"} />
      }
    >
      {(user) => (
        <>
          <HeaderCard
            title={getPersonName(id)}
            subtitle={joinDetails(t(`roles.${user.role}`), user.team_id && getTeamName(user.team_id))}
            leading={<Avatar name={getPersonName(id)} variant="header" />}
            trailing={<UserStatusBadge user={user} />}
          >
            {isInvited(user) && <ResendInvitationButton user={user} />}
          </HeaderCard>
          {request && <DeletionReviewCard request={request} />}
          <SectionCard icon={IconId} title={t("common.account")}>
            <CardBody>
              <DetailField label={t("auth.email")} value={user.email} />
              <LastActivityField userId={id} />
            </CardBody>
          </SectionCard>
          <OpenWorkCard userId={id} />
          {!user.anonymized && <ActivationButton user={user} />}
        </>
      )}
    </DetailTemplate>
  );
}
