import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import IconAddressBook from "@tabler/icons-react-native/IconAddressBook";
import IconBuildingStore from "@tabler/icons-react-native/IconBuildingStore";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ChoiceField } from "@/components/forms/choice-field";
import { TextField } from "@/components/forms/text-field";
import { FormTemplate } from "@/components/templates/form-template";
import { CardBody, SectionCard } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { useActor } from "@/contexts/account-context";
import { useWorkspace } from "@/contexts/workspace-context";
import { useDuplicatePhoneWarning } from "@/hooks/customers/use-duplicate-phone-warning";
import { usePersonOptions } from "@/hooks/use-people";
import { showToast } from "@/lib/toast";
import {
  CUSTOMER_TYPES,
  customerFieldsSchema,
  getPolicy,
  isSupervisor,
  pickEditableFields,
  type Customer,
  type CustomerFields,
} from "@domain";
import { LocationField } from "./location-field";

export function CustomerForm({ customer }: { customer: Customer | null }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actor = useActor();
  const { editor } = useWorkspace();
  const ownerOptions = usePersonOptions();
  const form = useForm<CustomerFields>({
    resolver: zodResolver(customerFieldsSchema),
    defaultValues: customer
      ? pickEditableFields("customers", customer)
      : { ...getPolicy("customers").defaultFields, name: "", phone: "", owner_id: actor.id },
  });
  const { control } = form;
  const { warning, checkPhone } = useDuplicatePhoneWarning(control, customer);

  async function saveCustomer(fields: CustomerFields): Promise<void> {
    const { id, phone, owner_id } = await editor.saveRecord("customers", customer, fields);
    navigation.goBack();
    showToast(t("common.saved"));
    if (warning !== null || phone === customer?.phone) return;

    // Saving does not wait for the server, so its warning can arrive after the form has closed.
    const lateWarning = await checkPhone({ phone, owner_id, customer_id: id });
    if (lateWarning !== null) showToast(lateWarning, "warning");
  }

  return (
    <FormTemplate
      title={t(customer ? "customers.edit" : "customers.new")}
      form={form}
      actions={[
        { label: t(warning === null ? "common.save" : "customers.saveAnyway"), onSubmit: saveCustomer },
      ]}
    >
      <SectionCard icon={IconBuildingStore} title={t("customers.business")}>
        <CardBody>
          <TextField control={control} name="name" label={t("common.name")} autoCapitalize="words" />
          <ChoiceField
            control={control}
            name="type"
            label={t("customers.type")}
            presentation="inline"
            options={CUSTOMER_TYPES.map((value) => ({ value, label: t(`customers.types.${value}`) }))}
          />
          <TextField control={control} name="phone" label={t("customers.phone")} inputMode="tel" />
          {warning !== null && <Notice tone="warning" title={warning} />}
          <TextField
            control={control}
            name="contact_person"
            label={t("customers.contactPerson")}
            autoCapitalize="words"
          />
          {!customer && isSupervisor(actor) && (
            <ChoiceField
              control={control}
              name="owner_id"
              label={t("customers.owner")}
              presentation="sheet"
              options={ownerOptions}
            />
          )}
        </CardBody>
      </SectionCard>
      <SectionCard icon={IconAddressBook} title={t("common.details")}>
        <CardBody>
          <TextField control={control} name="area" label={t("customers.area")} autoCapitalize="words" />
          <TextField control={control} name="address" label={t("customers.address")} autoCapitalize="words" />
          <LocationField form={form} />
          <TextField control={control} name="notes" label={t("common.notes")} multiline />
        </CardBody>
      </SectionCard>
    </FormTemplate>
  );
}
