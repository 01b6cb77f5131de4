import { foldText, type Profile, type Role, type Team } from "@domain";
import { range } from "es-toolkit";
import { buildProfile } from "../../test/support/records";
import { getRolloutInstant, type GeneratorContext } from "./context";
import { getCyclicItem } from "./random";

// The lengths are coprime (19 and 17), so the first 323 full names are distinct.
const FIRST_NAMES =
  "Alice Jonas Maya Daniel Inés Tom Priya Leo Hannah Omar Grace Noah Yuki Felix Amara Victor Clara Ravi Elena".split(
    " ",
  );
const LAST_NAMES =
  "Hartley Turner Okafor Reyes Navarro Becker Shah Moretti Lindqvist Haddad Chen Walsh Tanaka Dubois Mensah Novak Costa".split(
    " ",
  );
const TEAM_NAMES = ["North", "South", "East", "West"];

interface SalesTeam {
  team: Team;
  manager: Profile;
  reps: Profile[];
}

export interface Staff {
  admin: Profile;
  teams: SalesTeam[];
  /** An additional rep in the first team, who has no records. */
  newRep: Profile;
}

export function generateStaff(context: GeneratorContext): Staff {
  let profileCount = 0;

  function generateProfile(role: Role, teamId: string | null): Profile {
    const index = profileCount++;
    const firstName = getCyclicItem(FIRST_NAMES, index);
    return buildProfile({
      id: context.random.nextId(),
      full_name: `${firstName} ${getCyclicItem(LAST_NAMES, index)}`,
      email: `${foldText(firstName)}${index < FIRST_NAMES.length ? "" : index}@larkfield.example`,
      role,
      team_id: teamId,
      created_at: getRolloutInstant(context),
    });
  }

  function generateTeam(index: number): SalesTeam {
    const id = context.random.nextId();
    const manager = generateProfile("manager", id);
    return {
      team: { id, name: TEAM_NAMES[index] ?? `District ${index + 1}`, manager_id: manager.id },
      manager,
      reps: range(context.repsPerTeam).map(() => generateProfile("rep", id)),
    };
  }

  const admin = generateProfile("admin", null);
  const teams = range(context.teamCount).map(generateTeam);
  return { admin, teams, newRep: generateProfile("rep", getCyclicItem(teams, 0).team.id) };
}
