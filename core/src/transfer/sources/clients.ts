import type Joi from 'joi';
import { clientFieldSchemas, type ClientFields } from '../../business';
import {
  ADDRESS_COLUMNS,
  CLIENT_COLUMNS,
  isKnownClientColumn,
  NAME_PART_COLUMNS,
} from './clientColumns';
import { getMaxLength } from './maxLength';
import { RowChanges, skipIfMisaligned, skipRow, type ParsedRow } from './row';
import {
  ID_COLUMN,
  parseBoolean,
  toSingleLine,
  type Header,
  type Sheet,
  type SheetRow,
} from './sheet';

/** Google Contacts puts several values in one cell. */
const VALUE_SEPARATOR = ':::';
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

export interface ClientDraft {
  /** The record's id, if the row comes from a Daycomb export. */
  exportedId: string;
  fields: ClientFields;
}

function listValues(header: Header, row: SheetRow, column: RegExp): string[] {
  const values = header.listCells(row, column).flatMap((cell) => cell.split(VALUE_SEPARATOR));
  return values.map((value) => value.trim()).filter(Boolean);
}

/** Returns the first of `values` that `schema` accepts, and moves the others to the notes. */
function pickValue(label: string, values: string[], schema: Joi.Schema, changes: RowChanges) {
  let pickedValue: string | null = null;
  for (const value of new Set(values)) {
    const result: Joi.ValidationResult<string> | null = pickedValue ? null : schema.validate(value);
    if (result?.error) changes.addReason(`${label} “${value.slice(0, 60)}” is not valid.`);
    if (result && !result.error) pickedValue = result.value;
    else changes.moveToNotes(label, value);
  }
  return pickedValue;
}

function readName(header: Header, row: SheetRow, changes: RowChanges): string {
  const nameParts = NAME_PART_COLUMNS.map((column) => header.getCell(row, column));
  const person = toSingleLine(
    nameParts.join(' ').trim() || header.getCell(row, CLIENT_COLUMNS.contact),
  );
  const company = toSingleLine(header.getCell(row, CLIENT_COLUMNS.company));
  const name = toSingleLine(header.getCell(row, CLIENT_COLUMNS.name)) || person || company;
  if (!name.includes(person)) changes.moveToNotes('Contact', person);
  if (company !== name) changes.moveToNotes('Company', company);
  return changes.truncateText('Name', name, getMaxLength(clientFieldSchemas.name));
}

function listAddresses(header: Header, row: SheetRow, columns: typeof ADDRESS_COLUMNS): string[] {
  const addresses = columns.flatMap(({ formatted, parts }) => {
    const formattedAddresses = listValues(header, row, formatted);
    if (formattedAddresses.length > 0) return formattedAddresses;
    return parts.flatMap((column) => header.listCells(row, column)).join('\n') || [];
  });
  return addresses.map((text) => text.split('\n').map(toSingleLine).filter(Boolean).join(', '));
}

function readCoordinates(header: Header, row: SheetRow, changes: RowChanges) {
  const texts = [header.getCell(row, CLIENT_COLUMNS.lat), header.getCell(row, CLIENT_COLUMNS.lng)];
  const [lat = NaN, lng = NaN] = texts.map((text) => Number(text.replace(',', '.')));
  const isValid =
    texts.every(Boolean) &&
    !clientFieldSchemas.lat.validate(lat).error &&
    !clientFieldSchemas.lng.validate(lng).error;
  if (isValid) return { lat, lng };
  changes.moveToNotes('Coordinates', texts.join(' ').trim());
  return { lat: null, lng: null };
}

/** Reads Google Contacts, Xero, Daycomb and hand-made sheets, which differ only in column names. */
export function* readClients({ header, rows }: Sheet): Generator<ParsedRow<ClientDraft>> {
  const otherIndexes = header.keys.flatMap((key, index) => (isKnownClientColumn(key) ? [] : index));
  const addressColumns = ADDRESS_COLUMNS.filter(({ formatted, parts }) =>
    [formatted, ...parts].some((column) => header.hasColumns(column)),
  );

  function readClient(row: SheetRow): ParsedRow<ClientDraft> {
    const changes = new RowChanges();
    const name = readName(header, row, changes);
    if (!LETTER_OR_DIGIT.test(name))
      return skipRow(row, row.cells.find(Boolean) ?? '', 'It has no name.');

    function readField(label: string, field: 'email' | 'phone' | 'taxNumber') {
      const values = listValues(header, row, CLIENT_COLUMNS[field]);
      return pickValue(label, values, clientFieldSchemas[field], changes);
    }

    const addresses = listAddresses(header, row, addressColumns);
    const fields = {
      name,
      email: readField('Email', 'email'),
      phone: readField('Phone', 'phone'),
      taxNumber: readField('Tax number', 'taxNumber'),
      address: pickValue('Address', addresses, clientFieldSchemas.address, changes),
      ...readCoordinates(header, row, changes),
      archived: parseBoolean(header.getCell(row, CLIENT_COLUMNS.archived)),
    };
    for (const index of otherIndexes) {
      changes.moveToNotes(header.labels[index] || `Column ${index + 1}`, row.cells[index] ?? '');
    }
    const paragraphs = header.listCells(row, CLIENT_COLUMNS.notes);
    const notes = changes.buildNotes(paragraphs, getMaxLength(clientFieldSchemas.notes));
    const item = { exportedId: header.getCell(row, ID_COLUMN), fields: { ...fields, notes } };
    return { rowNumber: row.rowNumber, title: name, item, reasons: changes.reasons };
  }

  for (const row of rows) {
    const parsedRow = readClient(row);
    yield skipIfMisaligned(header, row, parsedRow.title) ?? parsedRow;
  }
}
