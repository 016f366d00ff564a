import { ID_COLUMN, type Header } from './sheet';

const OWNER_PREFIX = '(primary|main|work|home|business|other|contact|client|customer)?';

export const CLIENT_COLUMNS = {
  name: /^((full|display|contact|client|customer)?name|client|customer)$/,
  contact: /^contact(person)?$/,
  company: /^(company|business|organi[sz]ation1?)(name)?$/,
  email: new RegExp(`^${OWNER_PREFIX}email(address)?\\d?(value|address)?$`),
  phone: new RegExp(
    `^${OWNER_PREFIX}((mobile|cell|tele)?phone|mobile|cell|tel|ddi|contact(?=n))(number|no)?\\d?(value)?$`,
  ),
  taxNumber: /^((tax|vat|gst)(number|no|id)|abn)$/,
  notes: /^(notes?|comments?|remarks)$/,
  archived: /^archived$/,
  lat: /^lat(itude)?$/,
  lng: /^(lng|longitude)$/,
};

/** In the order in which they are joined. */
export const NAME_PART_COLUMNS = [
  /^nameprefix$/,
  /^((first|given|fore)name|first)$/,
  /^(middle|additional)name$/,
  /^((last|family|sur)name|last)$/,
  /^namesuffix$/,
];

const ADDRESS_PARTS = [
  '(address|street|streetaddress|addressline)\\d?',
  'extendedaddress',
  'pobox',
  '(city|town|towncity|citytown|suburb)',
  '(region|state|county|province|stateprovince)',
  '(postalcode|postcode|zip|zipcode|zippostalcode)',
  '(country|countryregion)',
];

/** Best first: work happens at the street address (Xero's SA), not the postal one (PO). */
const ADDRESS_PREFIXES = [
  'site',
  'sa',
  '',
  'address1',
  'address2',
  'address3',
  'home',
  'business',
  'shipping',
  'billing',
  'postal',
  'mailing',
  'po',
];

export const ADDRESS_COLUMNS = ADDRESS_PREFIXES.map((prefix) => ({
  formatted: new RegExp(`^${prefix}(formatted|fulladdress)$`),
  parts: ADDRESS_PARTS.map((part) => new RegExp(`^${prefix}${part}$`)),
}));

const ALL_ADDRESS_COLUMNS = ADDRESS_COLUMNS.flatMap(({ formatted, parts }) => [
  formatted,
  ...parts,
]);

/** The source's own metadata, which says nothing about the client. */
const METADATA_COLUMN = new RegExp(
  `\\d(type|label)$|^(photo|labels|groupmembership|fileas|${ID_COLUMN})$`,
);

const KNOWN_COLUMNS = [
  ...Object.values(CLIENT_COLUMNS),
  ...NAME_PART_COLUMNS,
  ...ALL_ADDRESS_COLUMNS,
  METADATA_COLUMN,
];

export function isKnownClientColumn(key: string): boolean {
  return KNOWN_COLUMNS.some((pattern) => pattern.test(key));
}

/** A name column is not enough beside unknown ones: a price list has one too. */
export function isClientHeader(header: Header): boolean {
  const { name, contact, company, email, phone } = CLIENT_COLUMNS;

  function hasAnyColumn(patterns: RegExp[]) {
    return patterns.some((item) => header.hasColumns(item));
  }

  return (
    hasAnyColumn([name, contact, company, ...NAME_PART_COLUMNS]) &&
    (hasAnyColumn([email, phone, ...ALL_ADDRESS_COLUMNS]) ||
      header.labels.every(
        (label, index) => !label || isKnownClientColumn(header.keys[index] ?? ''),
      ))
  );
}
