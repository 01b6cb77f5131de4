import { z } from "zod";
import { RefusalError } from "@domain";

export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) throw new RefusalError("invalid_input", z.prettifyError(result.error));
  return result.data;
}
