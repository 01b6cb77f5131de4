import { useNavigation } from "@react-navigation/native";
import type { EditableCollection } from "@domain";

const DETAIL_ROUTES = { customers: "Customer", orders: "Order", tasks: "Task", visits: "Visit" } as const;

/** Returns a function that opens a record's detail screen. */
export function useOpenRecord(): (collection: EditableCollection, id: string) => void {
  const navigation = useNavigation();
  return (collection, id) => navigation.navigate(DETAIL_ROUTES[collection], { id });
}
