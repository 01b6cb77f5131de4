import type { FunctionComponent } from "react";
import { figureParamsSchema, type FigureParams } from "@/hooks/figures/figure-records";
import { NotFoundScreen } from "../not-found-screen";

/** Passes the route's params to `FigureScreen` as props. A link with malformed params shows "Not found". */
export function withFigureParams(
  FigureScreen: FunctionComponent<FigureParams>,
): FunctionComponent<{ route: { params: unknown } }> {
  return function FigureRoute({ route }) {
    const params = figureParamsSchema.safeParse(route.params).data;
    return params ? <FigureScreen {...params} /> : <NotFoundScreen />;
  };
}
