import IconAddressBook from "@tabler/icons-react-native/IconAddressBook";
import IconBriefcase from "@tabler/icons-react-native/IconBriefcase";
import IconCurrentLocation from "@tabler/icons-react-native/IconCurrentLocation";
import IconMapPin from "@tabler/icons-react-native/IconMapPin";
import IconNotes from "@tabler/icons-react-native/IconNotes";
import IconPhone from "@tabler/icons-react-native/IconPhone";
import IconPhoneCall from "@tabler/icons-react-native/IconPhoneCall";
import IconUser from "@tabler/icons-react-native/IconUser";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { CardBody, SectionCard } from "@/components/ui/card";
import { DetailField } from "@/components/ui/detail-field";
import { IconButton } from "@/components/ui/icon-button";
import { useActor } from "@/contexts/account-context";
import { usePersonName } from "@/hooks/use-people";
import { formatCoordinates } from "@/lib/format";
import type { Customer } from "@domain";

export function ContactCard({ customer }: { customer: Customer }): ReactElement {
  const { t } = useTranslation();
  const actor = useActor();
  const getPersonName = usePersonName();
  return (
    <SectionCard icon={IconAddressBook} title={t("customers.contact")}>
      <CardBody>
        <DetailField icon={IconUser} label={t("customers.contactPerson")} value={customer.contact_person} />
        <DetailField
          icon={IconPhone}
          label={t("customers.phone")}
          value={customer.phone}
          action={
            <IconButton
              icon={IconPhoneCall}
              color="success"
              label={t("customers.call")}
              onPress={() => Linking.openURL(`tel:${customer.phone}`)}
            />
          }
        />
        <DetailField icon={IconMapPin} label={t("customers.address")} value={customer.address} />
        <DetailField
          icon={IconCurrentLocation}
          label={t("customers.location")}
          value={formatCoordinates(customer.lat, customer.lng)}
        />
        <DetailField icon={IconNotes} label={t("common.notes")} value={customer.notes} />
        {customer.owner_id !== actor.id && (
          <DetailField
            icon={IconBriefcase}
            label={t("customers.owner")}
            value={getPersonName(customer.owner_id)}
          />
        )}
      </CardBody>
    </SectionCard>
  );
}
