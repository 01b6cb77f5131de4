import type { CustomerType } from "../records/customer";
import type { Role } from "../records/profile";
import { foldText } from "../search";
import type { ImportField, ImportKind } from "./rows";

/** Comma-separated English and Spanish terms, most specific first. */
export type TermList = string;

const MAX_TERM_LENGTH = 80;
const BRACKETED_TEXT = /\([^)]*\)|\[[^\]]*\]/g;
const FILLER_WORDS = /\b(?:de|del|of|1|eur|usd|gbp|chf|cad|aud|mxn|ars|clp|cop)\b/g;

/** Makes "UnitPrice", "unit_price" and "Unit price (€)" compare equal. */
export function normalizeTerm(text: string): string {
  return foldText(text.slice(0, MAX_TERM_LENGTH))
    .replace(BRACKETED_TEXT, "")
    .replaceAll("_", " ")
    .replaceAll("#", " no")
    .replace(FILLER_WORDS, "")
    .replace(/[^a-z0-9]/g, "");
}

export function splitTerms(terms: TermList): string[] {
  return terms.split(",").map(normalizeTerm);
}

/** The fields of each kind, in display order, with the header names that suggest them. */
export const HEADER_TERMS: Record<ImportKind, Partial<Record<ImportField, TermList>>> = {
  products: {
    sku: `sku, product sku, product code, item code, article code, stock code, product number, product no,
      item number, item no, article number, article no, part number, part no, code, product id, item id,
      reference, ref, código producto, código artículo, código, cód, referencia, clave, id`,
    name: `product name, item name, article name, name, product, item description, product description,
      description, item, article, title, nombre producto, nombre, producto, descripción, artículo`,
    unit: `unit, sales unit, unit of measure, uom, quantity per unit, pack size, pack, packaging, unidad,
      unidad venta, unidad medida, presentación, formato`,
    unit_price: `unit price, price, price per unit, sales price, selling price, list price, sale price,
      net price, price excl vat, wholesale price, precio unitario, precio, precio venta, precio por unidad, pvp`,
  },
  customers: {
    name: `customer name, company name, business name, account name, client name, shop name, store name,
      company, name, customer, client, business, shop, store, outlet, nombre cliente, nombre comercial,
      razón social, empresa, nombre, cliente, negocio, tienda`,
    phone: `phone, phone number, phone no, telephone, telephone number, tel, main phone, business phone,
      contact phone, contact number, mobile, mobile phone, mobile number, cell, teléfono, número teléfono,
      tfno, tlf, móvil, celular`,
    code: `customer code, client code, account code, code, customer number, customer no, account number,
      account no, customer id, client id, account id, código cliente, código, cód, número cliente, nº cliente,
      id cliente, clave, id`,
    owner: `owner email, rep email, sales rep email, account owner, sales rep, sales representative,
      salesperson, rep, assigned to, account manager, looked after by, owner, atendido por, comercial, vendedor,
      representante, responsable`,
    type: "customer type, account type, type, tipo cliente, tipo",
    contact_person: "contact person, contact name, contact, persona contacto, nombre contacto, contacto",
    area: `area, territory, zone, route, district, city, town, region, zona, territorio, ruta, barrio, ciudad,
      localidad, población`,
    address: `address, street address, address line, delivery address, shipping address, street,
      billing address, dirección, domicilio, calle`,
    notes: "notes, note, comments, comment, remarks, notas, nota, observaciones, comentarios",
  },
  users: {
    email: "work email, email, email address, mail, correo trabajo, correo electrónico, correo",
    full_name: "full name, employee name, display name, name, employee, nombre completo, nombre y apellidos",
    first_name: "first name, given name, forename, nombre, nombres",
    last_name: "last name, surname, family name, apellidos, apellido",
    role: "role, user role, rol, función",
    team: "team, team name, sales team, equipo, nombre equipo",
  },
};

export const CUSTOMER_TYPE_TERMS: Record<CustomerType, TermList> = {
  retailer: "retailer, retail, shop, store, minorista, detallista, tienda",
  wholesaler: "wholesaler, wholesale, distributor, mayorista, distribuidor",
  other: "other, otro, otra, otros",
};

export const ROLE_TERMS: Record<Role, TermList> = {
  rep: `rep, sales rep, representative, sales representative, field employee, field rep, salesperson,
    comercial, vendedor, vendedora, representante`,
  manager: "manager, sales manager, team manager, supervisor, supervisora, gerente, responsable, jefe equipo",
  admin: "admin, administrator, administrador, administradora",
};
