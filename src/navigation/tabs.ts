import IconBuildingStore from "@tabler/icons-react-native/IconBuildingStore";
import IconChartBar from "@tabler/icons-react-native/IconChartBar";
import IconChecklist from "@tabler/icons-react-native/IconChecklist";
import IconHome from "@tabler/icons-react-native/IconHome";
import IconMessages from "@tabler/icons-react-native/IconMessages";
import IconReceipt from "@tabler/icons-react-native/IconReceipt";
import type { IconGlyph } from "@/components/ui/icon";
import { useApprovalCount } from "@/hooks/approvals/use-approval-count";
import { useUnreadCount } from "@/hooks/messages/use-unread-count";
import { CustomerListScreen } from "@/screens/customers/customer-list-screen";
import { HomeScreen } from "@/screens/home/home-screen";
import { ChannelListScreen } from "@/screens/messages/channel-list-screen";
import { OrderListScreen } from "@/screens/orders/order-list-screen";
import { ReportScreen } from "@/screens/reports/report-screen";
import { TaskListScreen } from "@/screens/tasks/task-list-screen";
import { SUPERVISOR_ROLES } from "@domain";
import type { RouteDefinition, TabParams } from "./types";

export type TabName = keyof TabParams;

interface TabDefinition extends RouteDefinition<object> {
  icon: IconGlyph;
  useBadgeCount?: () => number;
}

export const TABS: Record<TabName, TabDefinition> = {
  Home: { component: HomeScreen, path: "", icon: IconHome },
  Tasks: { component: TaskListScreen, path: "tasks", icon: IconChecklist },
  Customers: { component: CustomerListScreen, path: "customers", icon: IconBuildingStore },
  Orders: { component: OrderListScreen, path: "orders", icon: IconReceipt, useBadgeCount: useApprovalCount },
  Team: { component: ChannelListScreen, path: "team", icon: IconMessages, useBadgeCount: useUnreadCount },
  Reports: { component: ReportScreen, path: "reports", icon: IconChartBar, roles: SUPERVISOR_ROLES },
};
