import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { formatCoordinates, parseCoordinates, roundCoordinates } from './coordinateText.js';

const EXPECTED_POINT = { lat: 42.33, lng: -71.12 };

const VALID_TEXTS = {
  'a comma and a space': '42.33, -71.12',
  'a comma alone': '42.33,-71.12',
  'two spreadsheet cells': '42.33\t-71.12\n',
  parentheses: '(42.33, -71.12)',
  'a typographic minus and direction marks': '\u202a42.33, −71.12\u202c',
  'decimal commas': '42,33, -71,12',
  'decimal commas and a semicolon': '42,33;-71,12',
  'decimal commas without spaces': '42,33,-71,12',
  'degree signs and hemispheres': '42.33° N, 71.12° W',
  'lowercase hemispheres without spaces': '42.33n71.12w',
  'hemispheres first': 'N 42.33, W 71.12',
  'the longitude first, named by its hemisphere': '71.12 W 42.33 N',
  'minutes and seconds': `42°19'48.0"N 71°07'12.0"W`,
  'prime symbols': '42°19′48″N 71°7′12″W',
  'decimal minutes': "N 42° 19.8' W 71° 7.2'",
  'a Google Maps view URL': 'https://www.google.com/maps/@42.33,-71.12,17z',
  'the marked place of a Google Maps URL':
    'https://www.google.com/maps/place/School/@42.4,-71.3,15z/data=!4m6!3m5!8m2!3d42.33!4d-71.12',
  'an encoded query URL': 'https://www.google.com/maps/search/?api=1&query=42.33%2C-71.12',
  'a Google Maps search URL': 'https://www.google.com/maps/search/42.33,+-71.12?entry=tts',
  'an Apple Maps URL after its title': 'Pin\nhttps://maps.apple.com/?q=Pin&ll=42.33,-71.12',
  'an Apple Maps place URL': 'https://maps.apple.com/place?coordinate=42.33,-71.12&name=Pin',
  'the marker of an OpenStreetMap URL':
    'https://www.openstreetmap.org/?mlat=42.33&mlon=-71.12#map=12/42.4/-71.3',
  'an OpenStreetMap view URL': 'https://www.openstreetmap.org/#map=17/42.33/-71.12',
  'a geo URI with a query': 'geo:0,0?q=42.33,-71.12(School)',
};

const INVALID_TEXTS = {
  'empty text': '',
  'an address': '14 Alder St',
  'one number': '42.33',
  'one number with a decimal comma': '42,33',
  'three numbers': '42.33, -71.12, 17.5',
  'a latitude past 90': '142.33, -71.12',
  'a longitude past 180': '42.33, -271.12',
  'more than 59 minutes': "42°75'N 71°07'W",
  'two latitudes': '42.33 N, 71.12 S',
  'the point 0, 0': '0, 0',
  'a short link': 'https://maps.app.goo.gl/Xy12AbCd34',
};

describe('parseCoordinates', () => {
  for (const [description, text] of Object.entries(VALID_TEXTS)) {
    it(`parses ${description}`, () => {
      assert.deepEqual(roundCoordinates(parseCoordinates(text)), EXPECTED_POINT);
    });
  }

  it('parses the southern and eastern hemispheres', () => {
    assert.deepEqual(parseCoordinates('33.86° S, 151.21° E'), { lat: -33.86, lng: 151.21 });
  });

  for (const [description, text] of Object.entries(INVALID_TEXTS)) {
    it(`returns null for ${description}`, () => {
      assert.equal(parseCoordinates(text), null);
    });
  }
});

describe('formatCoordinates', () => {
  it('returns text that parses to the identical point', () => {
    const point = { lat: 42.330212345678, lng: -71 };

    assert.deepEqual(parseCoordinates(formatCoordinates(point)), point);
  });
});
