import { DAY_MS, type Coordinates, type Customer, type CustomerType, type Profile } from "@domain";
import { range, round } from "es-toolkit";
import { buildCustomer } from "../../test/support/records";
import { AREAS, CITY_CENTER, STREETS } from "./city";
import { generateMetadata, getRolloutInstant, type GeneratorContext } from "./context";
import { getCyclicItem, type Random } from "./random";

// The lengths are coprime (37 and 12), so the first 444 names are distinct.
const NAME_PREFIXES = (
  "Linden,Mill Lane,Alder & Birch,Canal,Harbour Street,Orchard,Quay,Fig & Pepper,Juniper,Copper Kettle,Bluebell,Two Bridges," +
  "Marlow's,Sunrise,Foundry,Peña,Clocktower,Green Door,Willow,Lantern,Rossi's,Parkview,Tram Stop,Magpie,Redbrick," +
  "Saffron,Ivy,Kingfisher,Nguyen's,Daybreak,Elm Tree,Union,Village,Yellow House,Anchor,Hazel,Good Day"
).split(",");
const BUSINESS_KINDS: [nameSuffix: string, type: CustomerType][] = [
  ["Corner Shop", "retailer"],
  ["Wholesale", "wholesaler"],
  ["Deli", "retailer"],
  ["Foods", "wholesaler"],
  ["Grocer", "retailer"],
  ["Pantry", "retailer"],
  ["Stores", "retailer"],
  ["Café", "other"],
  ["Market", "retailer"],
  ["Bakery", "retailer"],
  ["Hotel", "other"],
  ["Mini Mart", "retailer"],
];
const CONTACT_FIRST_NAMES = "Ana Ben Carla Dev Erin Farid Gina Hugo Iris Joel Kim Luis Mei".split(" ");
const CONTACT_LAST_NAMES = "Abbott Brandt Cruz Doyle Evans Farouk Greco Holm Ito Jansen Kaur".split(" ");
const NOTES = [
  "Deliveries at the back door, before 10:00.",
  "Closed for lunch from 13:00 to 14:00.",
  "The owner is in on mornings only.",
  "Needs a purchase order number on every invoice.",
  "Little storage space: prefers small, frequent orders.",
];
const CITY_RADIUS_DEGREES = 0.04;
const AREAS_PER_REP = 3;

export function generatePositionNear(
  random: Random,
  center: Coordinates,
  radiusDegrees: number,
): Coordinates {
  return {
    lat: round(center.lat + random.nextFloat(-radiusDegrees, radiusDegrees), 6),
    lng: round(center.lng + random.nextFloat(-radiusDegrees, radiusDegrees), 6),
  };
}

/** `index` is unique in the company, which makes the code and the phone unique. */
function generateCustomer(context: GeneratorContext, rep: Profile, index: number, area: string): Customer {
  const { random } = context;
  const [nameSuffix, type] = getCyclicItem(BUSINESS_KINDS, index);
  const name = `${getCyclicItem(NAME_PREFIXES, index)} ${nameSuffix}`;
  const branchNumber = Math.floor(index / (NAME_PREFIXES.length * BUSINESS_KINDS.length)) + 1;
  return buildCustomer(rep, {
    ...generateMetadata(context, getRolloutInstant(context)),
    ...generatePositionNear(random, CITY_CENTER, CITY_RADIUS_DEGREES),
    created_by: null,
    name: branchNumber === 1 ? name : `${name} ${branchNumber}`,
    type,
    code: `C-${String(412 + index).padStart(4, "0")}`,
    contact_person: `${random.pickItem(CONTACT_FIRST_NAMES)} ${random.pickItem(CONTACT_LAST_NAMES)}`,
    phone: `+${15_550_100_412 + index}`,
    area,
    address: `${random.nextInteger(1, 180)} ${random.pickItem(STREETS)}`,
    notes: random.nextBoolean(0.3) ? random.pickItem(NOTES) : "",
  });
}

/** The rep added the last customer yesterday, without a code or a position. The others were imported. */
export function generateCustomers(context: GeneratorContext, rep: Profile, repIndex: number): Customer[] {
  const { customersPerRep, now } = context;
  return range(customersPerRep).map((index) => {
    const area = getCyclicItem(AREAS, repIndex + (index % AREAS_PER_REP));
    const customer = generateCustomer(context, rep, repIndex * customersPerRep + index, area);
    if (index < customersPerRep - 1) return customer;
    return {
      ...customer,
      ...generateMetadata(context, now - DAY_MS),
      created_by: rep.id,
      code: null,
      lat: null,
      lng: null,
    };
  });
}
