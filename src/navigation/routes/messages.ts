import type { RouteTable } from "../types";
import { ChannelScreen } from "@/screens/messages/channel-screen";

export type MessageParams = { Channel: { id: string } };

export const messageRoutes: RouteTable<MessageParams> = {
  Channel: { component: ChannelScreen, path: "team/:id" },
};
