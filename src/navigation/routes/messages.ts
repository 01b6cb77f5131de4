import type { RouteTable } from "../types";

export type MessageParams = { Channel: { id: string } };

export const messageRoutes = {} as RouteTable<MessageParams>;
