import type { catalogCallables } from "@domain";
import type { CallableHandlers } from "../lib/context";
import { saveProduct, setProductActive } from "./products";

export const catalogHandlers: CallableHandlers<typeof catalogCallables> = { saveProduct, setProductActive };
