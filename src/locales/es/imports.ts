import type { imports as english } from "../en/imports";

export const imports: typeof english = {
  products: {
    label: "Productos",
    title: "Importar productos",
    columns: "Un producto nuevo necesita SKU, nombre, unidad y precio.",
    matching:
      "Una fila con un SKU conocido actualiza ese producto: para cambiar precios basta una lista de SKU y precios.",
    defaultsHint: "Para los productos nuevos que no traigan el dato. Los existentes conservan el suyo.",
  },
  customers: {
    label: "Clientes",
    title: "Importar clientes",
    columns:
      "Un cliente nuevo necesita nombre, teléfono y comercial: el correo o el nombre completo de un usuario.",
    matching:
      "Una fila con un código de cliente conocido o, si no, con el mismo teléfono y nombre actualiza ese cliente.",
    defaultsHint: "Para los clientes nuevos que no traigan el dato. Los existentes conservan el suyo.",
  },
  users: {
    label: "Usuarios",
    title: "Importar usuarios",
    columns: "Un usuario nuevo necesita correo, nombre y el nombre de un equipo que ya hayas añadido.",
    matching:
      "Una fila con un correo conocido actualiza ese usuario. No se envía ningún correo hasta que toques «Enviar invitaciones».",
    defaultsHint: "Para los usuarios nuevos que no traigan el dato. Los existentes conservan el suyo.",
  },
  fields: {
    sku: "SKU",
    name: "Nombre",
    unit: "Unidad",
    unit_price: "Precio unitario",
    phone: "Teléfono",
    code: "Código de cliente",
    owner: "Comercial",
    type: "Tipo",
    contact_person: "Persona de contacto",
    area: "Zona",
    address: "Dirección",
    notes: "Notas",
    email: "Correo",
    full_name: "Nombre completo",
    first_name: "Nombre",
    last_name: "Apellidos",
    role: "Rol",
    team: "Equipo",
  },

  kind: "Qué importar",
  yourFile: "Tu archivo",
  fileHint:
    "Guarda tu hoja de cálculo como CSV (UTF-8), con un máximo de {{importRowCount, number}} filas. Verás qué cambia antes de guardar nada.",
  shareTemplate: "Compartir plantilla",
  templateFileName: "{{kind}} - plantilla.csv",
  chooseFile: "Elegir archivo",
  fileRefused: "No se puede importar «{{name}}»",

  fileSummary_one: "{{count, number}} fila, encabezado en la línea {{line}}",
  fileSummary_other: "{{count, number}} filas, encabezado en la línea {{line}}",
  columns: "Asigna las columnas",
  notInFile: "No está en el archivo",
  unnamedColumn: "Columna {{number}}",
  example: "Por ejemplo: {{value}}",
  columnRequired: "Elige una columna. Sirve para reconocer cada fila.",
  defaults: "Datos que faltan",
  defaultFields: {
    unit: "Unidad de los productos nuevos",
    owner: "Comercial de los clientes nuevos",
    type: "Tipo de los clientes nuevos",
    role: "Rol de los usuarios nuevos",
    team: "Equipo de los usuarios nuevos",
  },
  preview: "Vista previa",

  checking: "Comprobando las filas…",
  importing: "Importando…",
  progress: "{{done, number}} de {{total, number}}",
  keepOpen: "Mantén la aplicación abierta hasta que termine.",
  stop: "Detener",
  stopping: "Deteniendo…",

  stages: {
    ready: "Vista previa: aún no se guarda nada",
    empty: "No hay nada que añadir ni cambiar",
    interrupted: "La importación se detuvo en {{done, number}} de {{total, number}}",
    finished: "Importación terminada",
  },
  interruptedHint: "Continúa ahora o importa el mismo archivo más tarde. Ninguna fila se añade dos veces.",
  unchanged_one: "{{count, number}} fila ya está al día.",
  unchanged_other: "{{count, number}} filas ya están al día.",
  groups: {
    added: "Añadidas",
    changed: "Cambiadas",
    skipped: "Omitidas",
  },
  plannedGroups: {
    added: "Se añaden",
    changed: "Cambian",
    skipped: "Se omiten",
  },
  noRows: "Ninguna fila.",
  line: "Línea {{line}}",
  change: "{{field}}: {{from}} → {{to}}",
  emptyValue: "(vacío)",
  run_one: "Importar {{count, number}} fila",
  run_other: "Importar {{count, number}} filas",
  resume: "Continuar la importación",
  anotherFile: "Elegir otro archivo",
  shareProblems: "Compartir filas con problemas",
  problemsFileName: "{{kind}} - filas con problemas.csv",
  lineHeader: "Línea",
  problemHeader: "Problema",

  cellProblem: "{{field}} «{{value}}»: {{message}}",
  problems: {
    file_too_large: "El archivo ocupa más de {{importMegabytes}} MB. Divídelo en archivos más pequeños.",
    too_many_rows:
      "El archivo tiene más de {{importRowCount, number}} filas. Divídelo en archivos más pequeños.",
    not_utf8:
      "La línea {{line}} no es texto UTF-8. En Excel, elige Guardar como y luego «CSV UTF-8». En Google Sheets o Numbers, exporta como CSV.",
    no_rows: "El archivo necesita una línea con los nombres de las columnas y al menos una fila debajo.",
    quote_unclosed:
      "La línea {{line}} tiene unas comillas que no encierran toda la celda. Quítalas o vuelve a guardar el archivo desde una hoja de cálculo.",
    column_missing: "El archivo no tiene la columna {{field}}.",
    required: "{{field}}: falta el dato.",
    required_unit:
      "Falta la unidad. Añádela al archivo o vuelve atrás e indica una para los productos nuevos.",
    required_owner:
      "Falta el comercial. Añádelo al archivo o vuelve atrás y elige uno para los clientes nuevos.",
    required_team: "Falta el equipo. Añádelo al archivo o vuelve atrás y elige uno para los usuarios nuevos.",
    type_unknown: "Escribe Minorista, Mayorista u Otro.",
    role_unknown: "Escribe Comercial, Responsable o Administrador.",
    number_reformatted:
      "La hoja de cálculo lo convirtió en un número. Da formato de texto a la columna y vuelve a escribirlo.",
    too_many_cells:
      "La fila tiene más celdas que el encabezado. Da nombre a cada columna y pon entre comillas los valores que lleven coma o punto y coma.",
    duplicate_row: "Duplica la línea {{other_line}}, que es la que se usa.",
    match_ambiguous:
      "Varios clientes tienen este teléfono y nombre. Asigna a cada uno su código en la aplicación y en el archivo.",
    owner_unknown: "Ningún usuario activo tiene este correo o nombre. Añade primero el usuario.",
    owner_ambiguous: "Varios usuarios se llaman así. Escribe su correo.",
    owner_without_team: "Este usuario no tiene equipo y no se le pueden traspasar clientes.",
    team_unknown: "Ningún equipo se llama así. Añade primero el equipo.",
    user_inactive: "Este usuario está desactivado. Reactívalo primero.",
    own_account: "Una importación no puede cambiar tu propio rol o equipo.",
  },
};
