import type { CallableHandlers } from "../lib/context";
import { saveProduct, setProductActive } from "./products";
import type { catalogCallables } from "@domain";

export const catalogHandlers: CallableHandlers<typeof catalogCallables> = { saveProduct, setProductActive };
