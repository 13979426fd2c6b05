import { foldText } from '@/domain/text';

import { COLUMN_NAMES } from './columnNames';

/** Each line has a word of `COLUMN_NAMES`, then its abbreviations, synonyms and Spanish forms. */
const WORD_FORMS = `
  aisle pasillo
  amount amt importe monto
  archived archivado
  asset equipment equip eqpt eq activo equipo
  assigned asignado asignada
  average avg promedio
  balance saldo
  barcode barras
  brand marca
  calibration cal calib recal recalibration calibracion
  card tarjeta
  catalog cat catalogo
  category categoria
  certification cert certificate credential license certificacion certificado credencial licencia
  code codigo cod clave
  condition cond condicion
  cost costo coste
  current currently actual
  date dt fecha
  description desc descr descrip descripcion
  each ea
  email correo
  employee emp worker empleado trabajador
  end exp expire expiry expiration until thru through fin vence vencimiento hasta
  entry entrada
  first primer
  full completo
  has tiene
  inspection insp inspect inspeccion
  inventory inv inventario
  item articulo
  jobsite obra
  kit juego
  label etiqueta
  language lang locale idioma
  location loc ubicacion localizacion
  main principal
  manufacturer mfr mfg mfgr manuf fabricante
  measure medida
  minimum min minimo minima
  mobile cell cellphone celular cel movil
  model mdl modelo
  name nombre
  next prox proxima proximo siguiente
  note comment remark nota comentario observacion
  number no nr nro num nbr numero
  old anterior
  order pedir pedido
  part parte
  per por
  phone telephone telefono tel ph
  place lugar
  point punto
  position puesto
  price precio
  product producto
  project proyecto
  purchase purchased purch bought acquired acquisition acq compra adquisicion
  quantity qty qnty cantidad cant
  reorder reorden
  responsible responsable
  role rol
  room cuarto
  serial ser sn serie ns
  shelf estante
  site sitio
  status estado estatus
  stock existencia
  surname apellido
  tag placa
  technician tech tecnico
  tool herramienta
  training course curso capacitacion
  type tipo
  unit unidad unitario
  uom um
  user usuario
  valid valida valido vigente
  value valor
  van camioneta
  vendor supplier seller proveedor
  warranty warr garantia
  who quien
  warehouse whse bodega almacen
  zone zona`;
/** Known words that name no field, so that "Previous location" and "Tags" match none. */
const OTHER_WORDS = 'previous prev prior former parent payment photo foto tags username';
const STOP_WORDS = new Set(['of', 'the', 'it', 'de', 'del', 'la', 'el', 'electronico']);

/** Homebox's, Shelf's and Sortly's additions to a column name, and a remark in brackets. */
const COLUMN_DECORATIONS = /^hb\.(?:field\.)?|^cf:|, ?type:.*|(?<=level|qr) ?\d|\(.*\)|\[.*\]/gi;
const MIN_JOINED_LENGTH = 4;
const MAX_JOINED_LENGTH = 30;

const BASE_WORDS = new Map([
  ...[
    OTHER_WORDS,
    ...STOP_WORDS,
    ...Object.values(COLUMN_NAMES).flatMap((names) => Object.values<string>(names)),
  ]
    .flatMap((text) => foldText(text).match(/[a-z]+/g) ?? [])
    .map((word) => [word, word] as const),
  ...WORD_FORMS.trim()
    .split(/\n\s*/)
    .map((line) => line.split(' '))
    .flatMap((forms) => forms.map((form) => [form, forms[0] ?? form] as const)),
]);

export function isKnownWord(word: string): boolean {
  return BASE_WORDS.has(word);
}

function findBaseWord(word: string): string | undefined {
  return (
    BASE_WORDS.get(word) ?? BASE_WORDS.get(word.replace(/s$/, '')) ?? BASE_WORDS.get(word.replace(/es$/, ''))
  );
}

/** Returns the base words of which `text` consists, as "serialnum" does, or undefined. */
function splitJoinedWords(text: string): string[] | undefined {
  const baseWord = findBaseWord(text);
  if (baseWord) return [baseWord];
  if (text.length < MIN_JOINED_LENGTH || text.length > MAX_JOINED_LENGTH) return undefined;
  for (let length = text.length - 2; length >= 2; length -= 1) {
    const firstWord = findBaseWord(text.slice(0, length));
    const otherWords = firstWord && splitJoinedWords(text.slice(length));
    if (otherWords) return [firstWord, ...otherWords];
  }
  return undefined;
}

/** Returns the distinct words of a column name, each known one in its base form. */
export function listColumnWords(columnName: string): string[] {
  const text = foldText(columnName.replace(COLUMN_DECORATIONS, '').replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2'))
    .replace(/#|\bn\.?[°º]/g, ' number ')
    .replace(/\b(?:number|num|no)\.? +of\b/, 'quantity');
  const tokens = (text.match(/[\p{L}\d]+/gu) ?? []).filter((token) => !STOP_WORDS.has(token));
  const words: string[] = [];
  for (let token = tokens.shift(); token; token = tokens.shift()) {
    // "Bar code" and "S/N" are single words.
    if (tokens[0] && isKnownWord(token + tokens[0])) token += tokens.shift();
    words.push(...(splitJoinedWords(token) ?? [token]));
  }
  return [...new Set(words)].filter((word) => !STOP_WORDS.has(word));
}
