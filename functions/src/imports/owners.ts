import { memoize } from "es-toolkit";
import { foldText, type Customer, type ImportRow, type Profile } from "@domain";
import { requireValue, RowError } from "./plan";

type OwnerFields = Pick<Customer, "owner_id" | "team_id">;
type OwnerResolver = (row: ImportRow, current: Customer | null) => OwnerFields;

/** The resolver takes the owner that the row names, else the current owner, else `defaultOwnerId`. */
export function createOwnerResolver(profiles: Profile[], defaultOwnerId: string | undefined): OwnerResolver {
  const defaultOwner = profiles.find(({ id, active }) => active && id === defaultOwnerId);
  const keyedProfiles = profiles.map((profile) => ({
    ...profile,
    keys: [profile.email, foldText(profile.full_name)],
  }));
  const findProfiles = memoize((key: string) => keyedProfiles.filter(({ keys }) => keys.includes(key)));

  function requireNamedOwner(value: string, current: Customer | null): Profile {
    const [owner, ...namesakes] = findProfiles(foldText(value)).filter(
      ({ id, active }) => active || id === current?.owner_id,
    );
    if (!owner) throw new RowError({ field: "owner", value, cause: "owner_unknown" });
    if (namesakes.length > 0) throw new RowError({ field: "owner", value, cause: "owner_ambiguous" });

    const isHandover = current !== null && current.owner_id !== owner.id;
    if (isHandover && owner.team_id === null) {
      throw new RowError({ field: "owner", value, cause: "owner_without_team" });
    }
    return owner;
  }

  return (row, current) => {
    if (row.owner === undefined && current) return { owner_id: current.owner_id, team_id: current.team_id };
    const owner =
      row.owner === undefined ? requireValue("owner", defaultOwner) : requireNamedOwner(row.owner, current);
    return { owner_id: owner.id, team_id: owner.team_id };
  };
}
