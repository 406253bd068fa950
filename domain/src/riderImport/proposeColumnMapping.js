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
const CLIENT_QUALIFIERS = ['client', 'payer', 'sponsor'];
const PICKUP_QUALIFIERS = ['pickup', 'pu', 'origin', 'from', 'stop', 'busstop'];
const HOME_QUALIFIERS = [
  'home',
  'residence',
  'residential',
  'physical',
  ...RIDER_QUALIFIERS.flatMap((qualifier) => [qualifier, `${qualifier}home`]),
  '',
];
const DROPOFF_QUALIFIERS = ['dropoff', 'do', 'drop', 'destination', 'dest', 'to'];
const INSTITUTION_QUALIFIERS = ['school', 'assignedschool', 'facility', 'clinic'];

const LABEL_NOUNS = 'placename name label';
const ADDRESS_NOUNS =
  'address streetaddress address1 addressline1 streetaddress1 street street1 streetname addressstreet fulladdress addr addr1';
const ADDRESS_PART_NOUNS = {
  HouseNumber: 'housenumber houseno streetnumber streetno',
  Unit: 'address2 addressline2 streetaddress2 street2 addr2 apartment apt aptnumber unit suite',
  City: 'city town suburb addresscity',
  State: 'state province addressstate',
  PostalCode: 'zip zipcode postalcode postcode addresszip addresszipcode addresspostalcode',
};
const PIN_PART_NOUNS = {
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

/**
 * Returns `findHeader(qualifiers, nouns)`, which finds the header that is a qualifier followed by
 * one of the space-separated `nouns`, or without `nouns` a qualifier alone.
 */
function createHeaderFinder(headers) {
  const headerByAlias = new Map(headers.map((header) => [normalizeHeader(header), header]));
  return (qualifiers, nouns = '') =>
    qualifiers
      .flatMap((qualifier) => nouns.split(' ').map((noun) => headerByAlias.get(qualifier + noun)))
      .find(Boolean);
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
    findHeader(['external', 'sis'], 'id') ??
    findHeader(qualifiers, 'id idnumber number no') ??
    findHeader([''], 'id idnumber sourcedid localid medicaidid medicaidnumber mrn');
  const riderName = [
    matchName(findHeader, RIDER_QUALIFIERS),
    matchName(findHeader, [...RIDER_QUALIFIERS, '']),
    { name: findHeader(RIDER_QUALIFIERS) },
  ].find(hasNameColumns);
  // Para-transit rosters call the rider a client.
  const clientName = matchName(findHeader, ['client']);
  if (!riderName && hasNameColumns(clientName)) {
    return { ...clientName, externalId: findId(['client']) };
  }
  return {
    ...riderName,
    externalId: findId(RIDER_QUALIFIERS),
    client:
      findNameHeader(findHeader, CLIENT_QUALIFIERS) ??
      findNameHeader(findHeader, INSTITUTION_QUALIFIERS),
  };
}

/** Finds a header such as 'School Name' or 'School'. */
function findNameHeader(findHeader, qualifiers) {
  return findHeader(qualifiers, 'name') ?? findHeader(qualifiers);
}

function matchPlaceParts(findHeader, qualifiers, addressHeader) {
  // A city or ZIP code without a street is not an address.
  const nounsByPart = addressHeader ? { ...ADDRESS_PART_NOUNS, ...PIN_PART_NOUNS } : PIN_PART_NOUNS;
  const entries = Object.entries(nounsByPart).map(([part, nouns]) => [
    part,
    findHeader(qualifiers, nouns),
  ]);
  return { Address: addressHeader, ...Object.fromEntries(entries) };
}

function matchPickup(findHeader) {
  const Label = findHeader(PICKUP_QUALIFIERS, LABEL_NOUNS);
  const pickupAddress = findHeader(PICKUP_QUALIFIERS, `${ADDRESS_NOUNS} location`);
  const homeAddress = findHeader(HOME_QUALIFIERS, ADDRESS_NOUNS);
  // In a file with both addresses, 'City' and 'Latitude' describe the home.
  const qualifiers =
    pickupAddress && homeAddress ? PICKUP_QUALIFIERS : [...PICKUP_QUALIFIERS, ...HOME_QUALIFIERS];
  const address = pickupAddress ?? homeAddress ?? findHeader(['pickup', 'origin']);
  return { Label, ...matchPlaceParts(findHeader, qualifiers, address) };
}

function matchDropoff(findHeader) {
  const hasMatch = (parts) => Object.values(parts).some(Boolean);
  const address =
    findHeader(DROPOFF_QUALIFIERS, `${ADDRESS_NOUNS} location`) ??
    findHeader(['dropoff', 'destination']);
  const dropoffParts = {
    Label: findHeader(DROPOFF_QUALIFIERS, LABEL_NOUNS),
    ...matchPlaceParts(findHeader, DROPOFF_QUALIFIERS, address),
  };
  if (hasMatch(dropoffParts)) return dropoffParts;
  const institutionAddress = findHeader(INSTITUTION_QUALIFIERS, ADDRESS_NOUNS);
  const institutionParts = matchPlaceParts(findHeader, INSTITUTION_QUALIFIERS, institutionAddress);
  if (!hasMatch(institutionParts)) return {};
  return { Label: findNameHeader(findHeader, INSTITUTION_QUALIFIERS), ...institutionParts };
}

function listPlaceEntries(prefix, parts) {
  return Object.entries(parts).map(([part, header]) => [prefix + part, header]);
}

/** Returns the column mapping of the `headers` that are known names of a field. */
export function proposeColumnMapping(headers) {
  const findHeader = createHeaderFinder(headers);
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
