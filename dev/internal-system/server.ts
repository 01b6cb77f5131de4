import { once } from "node:events";
import { createServer, type IncomingHttpHeaders, type IncomingMessage } from "node:http";
import type { AddressInfo } from "node:net";
import { json, text } from "node:stream/consumers";
import { z } from "zod";
import type { OrderPayload } from "../../functions/src/integration/payload";
import { LOOPBACK_HOST } from "../../test/emulator/suite";
import { DEV_OUTBOUND_SECRET } from "./settings";

const FIRST_REFERENCE_NUMBER = 100_001;

/** "hang" stores the order and never replies, which is the case that needs the idempotency key. */
const modeSchema = z.enum(["accept", "fail", "hang"]);
export type InternalSystemMode = z.infer<typeof modeSchema>;

type StoredOrder = OrderPayload & { reference: string };

export interface InternalSystemState {
  mode: InternalSystemMode;
  orders: StoredOrder[];
}

interface Reply {
  status: number;
  headers?: Record<string, string>;
  body?: string;
}

function buildJsonReply(status: number, value: object): Reply {
  return { status, headers: { "Content-Type": "application/json" }, body: JSON.stringify(value) };
}

/** The receiving side of docs/integration.md, with two more routes for the panel. It keeps orders in memory. */
export class InternalSystem {
  mode: InternalSystemMode = "accept";
  /** When set, every push gets this reply and is not stored. */
  fixedReply: Reply | null = null;
  /** Every push that arrived, including repeated and refused ones. */
  readonly pushes: { headers: IncomingHttpHeaders; payload: OrderPayload }[] = [];
  /** By idempotency key. */
  readonly orders = new Map<string, StoredOrder>();

  private readonly server = createServer(async (request, response) => {
    const reply = await this.routeRequest(request).catch((error: unknown) =>
      buildJsonReply(400, { error: String(error) }),
    );
    if (reply === null) return;
    response
      .writeHead(reply.status, { ...reply.headers, "Access-Control-Allow-Origin": "*" })
      .end(reply.body);
  });

  /** Listens on loopback and returns the port, which by default is any free one. */
  async start(port = 0): Promise<number> {
    await once(this.server.listen(port, LOOPBACK_HOST), "listening");
    return (this.server.address() as AddressInfo).port;
  }

  async stop(): Promise<void> {
    this.server.close().closeAllConnections();
    await once(this.server, "close");
  }

  private async routeRequest(request: IncomingMessage): Promise<Reply | null> {
    switch (`${request.method} ${request.url}`) {
      case "POST /orders":
        return this.receiveOrder(request.headers, (await json(request)) as OrderPayload);
      case "POST /mode":
        this.mode = modeSchema.parse(await text(request));
        return { status: 204 };
      case "GET /state":
        return buildJsonReply(200, { mode: this.mode, orders: [...this.orders.values()] });
      default:
        return { status: 404 };
    }
  }

  private receiveOrder(headers: IncomingHttpHeaders, payload: OrderPayload): Reply | null {
    this.pushes.push({ headers, payload });
    if (headers.authorization !== `Bearer ${DEV_OUTBOUND_SECRET}`) return { status: 401 };
    if (this.fixedReply) return this.fixedReply;
    if (this.mode === "fail") return { status: 500 };

    const key = z.string().parse(headers["idempotency-key"]);
    const order = this.orders.get(key) ?? {
      ...payload,
      reference: `SO-${FIRST_REFERENCE_NUMBER + this.orders.size}`,
    };
    this.orders.set(key, order);
    return this.mode === "hang" ? null : buildJsonReply(200, { reference: order.reference });
  }
}
