import { ChannelScreen } from "@/screens/messages/channel-screen";
import type { RouteTable } from "../types";

export type MessageParams = { Channel: { id: string } };

export const messageRoutes: RouteTable<MessageParams> = {
  Channel: { component: ChannelScreen, path: "team/:id" },
};
