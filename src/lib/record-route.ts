interface NamedRoute {
  name: string;
  params?: object;
}

/** True when `route` is the detail screen `name` of the record `id`. */
export function isRecordRoute(route: NamedRoute | undefined, name: string, id: string): boolean {
  const params = route?.params ?? {};
  return route?.name === name && "id" in params && params.id === id;
}
