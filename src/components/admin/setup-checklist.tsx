import { useNavigation } from "@react-navigation/native";
import IconListCheck from "@tabler/icons-react-native/IconListCheck";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CardBody, SectionCard } from "@/components/ui/card";
import { CheckMark } from "@/components/ui/check-mark";
import { ListRow } from "@/components/ui/list-row";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { useRecords } from "@/hooks/data/use-records";
import { SUBMITTED_ORDER_QUERY, type Collection, type RecordQuery } from "@domain";

/** Undefined until the answer is known. */
function useHasRecords<C extends Collection>(query: RecordQuery<C>): boolean | undefined {
  const records = useRecords({ ...query, limit: 1 }).data;
  return records && records.length > 0;
}

function StepNumber({ value }: { value: number }): ReactElement {
  return (
    <View className="h-6 w-6 items-center justify-center rounded-full bg-muted">
      <Text variant="caption" maxFontSizeMultiplier={1} className="font-bold">
        {value}
      </Text>
    </View>
  );
}

/** Shown until every step is done or the company has taken its first order. */
export function SetupChecklist(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasOrders = useHasRecords(SUBMITTED_ORDER_QUERY);
  const hasTeams = useHasRecords({ collection: "teams", filters: [] });
  const hasProducts = useHasRecords({ collection: "products", filters: [] });
  const hasReps = useHasRecords({ collection: "profiles", filters: [["role", "==", "rep"]] });
  const hasCustomers = useHasRecords({ collection: "customers", filters: [] });
  const hasTargets = useHasRecords({ collection: "targets", filters: [] });

  const steps = [
    { name: "teams", isDone: hasTeams, onPress: () => navigation.navigate("Teams") },
    { name: "products", isDone: hasProducts, onPress: () => navigation.navigate("Products") },
    { name: "users", isDone: hasReps, onPress: () => navigation.navigate("Users") },
    {
      name: "customers",
      isDone: hasCustomers,
      onPress: () => navigation.navigate("Import", { kind: "customers" }),
    },
    { name: "targets", isDone: hasTargets, onPress: () => navigation.navigate("Targets") },
  ] as const;
  if (hasOrders !== false || steps.every(({ isDone }) => isDone !== false)) return null;

  const doneCount = steps.filter(({ isDone }) => isDone).length;
  const progressText = t("admin.setup.progress", { doneCount, stepCount: steps.length });
  return (
    <SectionCard icon={IconListCheck} title={t("admin.setup.title")}>
      <CardBody className="gap-2 border-b border-border">
        <Text variant="label">{progressText}</Text>
        <ProgressBar label={progressText} segments={[{ fraction: doneCount / steps.length }]} />
      </CardBody>
      {steps.map(({ name, isDone, onPress }, index) => (
        <ListRow
          key={name}
          title={t(`admin.setup.${name}.title`)}
          subtitle={isDone ? t("admin.setup.done") : t(`admin.setup.${name}.hint`)}
          leading={isDone ? <CheckMark isChecked isRound /> : <StepNumber value={index + 1} />}
          onPress={onPress}
        />
      ))}
    </SectionCard>
  );
}
