import { normalizeSearchText } from '../common/index.js';
import { hasNameColumns } from './importFields.js';

// A header matches only as a whole, so 'Guardian Name' and 'Mailing Address' match no field. Each
// list is in order of preference, and '' stands for a header without a qualifier.

const RIDER_QUALIFIERS = [
  'rider',
  'student',
  'pupil',
  'child',
  'member',
  'patient',
  'passenger',
  'participant',
  'camper',
];
const PICKUP_QUALIFIERS = ['pickup', 'pu', 'origin', 'from'];
const HOME_QUALIFIERS = [
  'home',
  'residence',
  'residential',
  'physical',
  ...RIDER_QUALIFIERS.flatMap((qualifier) => [qualifier, `${qualifier}home`]),
  '',
];
const BUS_STOP_QUALIFIERS = ['stop', 'busstop'];
const DROPOFF_QUALIFIERS = ['dropoff', 'do', 'drop', 'destination', 'dest', 'to'];
const INSTITUTION_QUALIFIERS = ['school', 'assignedschool', 'facility', 'clinic'];

const PLACE_PART_NOUNS = {
  Address:
    'address streetaddress address1 addressline1 streetaddress1 street street1 streetname addressstreet fulladdress addr addr1',
  HouseNumber: 'housenumber houseno streetnumber streetno',
  Unit: 'address2 addressline2 streetaddress2 street2 addr2 apartment apt aptnumber unit suite',
  City: 'city town suburb addresscity',
  State: 'state province addressstate',
  PostalCode: 'zip zipcode postalcode postcode addresszip addresszipcode addresspostalcode',
  Lat: 'latitude lat addresslatitude addresslat',
  Lng: 'longitude lng lon long addresslongitude addresslng addresslon',
  Coordinates: 'coordinates latlng latlon latlong latitudelongitude gps',
};

const DETAIL_NOUNS = {
  needs: 'needs specialneeds medicalneeds accommodations specialinstructions notes comments',
  usesWheelchair:
    'wheelchair useswheelchair wheelchairuser needswheelchair wheelchairrequired wheelchairneeded wc mobility mobilitytype',
  defaultEscortCount: 'escorts escortcount defaultescortcount numberofescorts',
};

function normalizeHeader(header) {
  return normalizeSearchText(header)
    .replace(/'s\b|\b(y\/n|yes\/no)\b|\((optional|required)\)/g, '')
    .replace(/#/g, 'number')
    .replace(/[^\p{L}\d]/gu, '');
}

/** Lists each qualifier joined to each of the space-separated `nouns`. */
function listAliases(qualifiers, nouns) {
  return qualifiers.flatMap((qualifier) => nouns.split(' ').map((noun) => qualifier + noun));
}

function matchName(findHeader, qualifiers) {
  const name = findHeader(qualifiers, 'name fullname legalname');
  const firstName = findHeader(
    qualifiers,
    'firstname givenname forename legalfirstname first fname',
  );
  const lastName = findHeader(qualifiers, 'lastname familyname surname legallastname last lname');
  // Beside 'Surname', 'Name' is the first name.
  if (lastName && (firstName || name)) return { firstName: firstName ?? name, lastName };
  return { name };
}

function matchIdentity(findHeader) {
  const findId = (qualifiers) =>
    findHeader([''], 'externalid sisid') ??
    findHeader(qualifiers, 'id idnumber number no') ??
    findHeader([''], 'id idnumber sourcedid localid medicaidid medicaidnumber mrn');
  const riderName = [
    matchName(findHeader, RIDER_QUALIFIERS),
    matchName(findHeader, [...RIDER_QUALIFIERS, '']),
    { name: findHeader(RIDER_QUALIFIERS, '') },
  ].find(hasNameColumns);
  // Para-transit rosters call the rider a client.
  const clientName = matchName(findHeader, ['client']);
  if (!riderName && hasNameColumns(clientName)) {
    return { ...clientName, externalId: findId(['client']) };
  }
  return {
    ...riderName,
    externalId: findId(RIDER_QUALIFIERS),
    client: findHeader(['client', 'payer', 'sponsor', ...INSTITUTION_QUALIFIERS], 'name '),
  };
}

function matchPlaceParts(findHeader, qualifiers) {
  const parts = Object.fromEntries(
    Object.entries(PLACE_PART_NOUNS).map(([part, nouns]) => [part, findHeader(qualifiers, nouns)]),
  );
  const { Address, Lat, Lng, Coordinates } = parts;
  // A city or ZIP code without a street is not an address.
  return Address ? parts : { Lat, Lng, Coordinates };
}

function hasMatch(parts) {
  return Object.values(parts).some(Boolean);
}

// All parts of a place have qualifiers of one list, so that 'Home ZIP' never completes 'PU Address'.
function matchPickup(findHeader) {
  const Label = findHeader([...PICKUP_QUALIFIERS, ...BUS_STOP_QUALIFIERS], 'placename name label');
  const location = findHeader(['pickup', 'origin'], 'location ');
  const qualifierLists = [PICKUP_QUALIFIERS, HOME_QUALIFIERS, BUS_STOP_QUALIFIERS];
  const qualifiers = location
    ? PICKUP_QUALIFIERS
    : (qualifierLists.find((list) => matchPlaceParts(findHeader, list).Address) ?? HOME_QUALIFIERS);
  const parts = matchPlaceParts(findHeader, [...PICKUP_QUALIFIERS, ...qualifiers]);
  // An unqualified 'City' or 'Latitude' belongs to the pickup unless the file has a home address too.
  const hasHomeAddress = matchPlaceParts(findHeader, HOME_QUALIFIERS).Address;
  const completeParts = hasHomeAddress
    ? parts
    : matchPlaceParts(findHeader, [...PICKUP_QUALIFIERS, ...qualifiers, '']);
  return withLocation({ ...completeParts, Label }, location);
}

function matchDropoff(findHeader) {
  const dropoffParts = withLocation(
    {
      ...matchPlaceParts(findHeader, DROPOFF_QUALIFIERS),
      Label: findHeader(DROPOFF_QUALIFIERS, 'placename name label'),
    },
    findHeader(['dropoff', 'destination'], 'location '),
  );
  if (hasMatch(dropoffParts)) return dropoffParts;
  const institutionParts = matchPlaceParts(findHeader, INSTITUTION_QUALIFIERS);
  if (!hasMatch(institutionParts)) return {};
  return { ...institutionParts, Label: findHeader(INSTITUTION_QUALIFIERS, 'name ') };
}

/** A header such as 'Destination' is the address, or the place name beside an address column. */
function withLocation(parts, locationHeader) {
  return parts.Address
    ? { ...parts, Label: parts.Label ?? locationHeader }
    : { ...parts, Address: locationHeader };
}

function listPlaceEntries(prefix, parts) {
  return Object.entries(parts).map(([part, header]) => [prefix + part, header]);
}

/** Returns the column mapping of the `headers` that are known names of a field. */
export function proposeColumnMapping(headers) {
  const headerByAlias = new Map(headers.map((header) => [normalizeHeader(header), header]));
  const findHeader = (qualifiers, nouns) =>
    headerByAlias.get(listAliases(qualifiers, nouns).find((alias) => headerByAlias.has(alias)));
  const entries = [
    ...Object.entries(matchIdentity(findHeader)),
    ...Object.entries(DETAIL_NOUNS).map(([field, nouns]) => [
      field,
      findHeader(['', ...RIDER_QUALIFIERS], nouns),
    ]),
    ['riderId', findHeader(['ridebell'], 'id')],
    ...listPlaceEntries('pickup', matchPickup(findHeader)),
    ...listPlaceEntries('dropoff', matchDropoff(findHeader)),
  ];
  return Object.fromEntries(entries.filter(([, header]) => header));
}
