import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { getErrorMessage } from '../../test/schemas.js';
import {
  createDateRangeSchema,
  createIntegerSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  dateSchema,
  emailSchema,
  instantSchema,
  listQuerySchema,
  localTimeSchema,
  phoneSchema,
  placeSchema,
} from './fieldSchemas.js';

describe('text schemas', () => {
  const nameSchema = createRequiredTextSchema('Name');

  it('trims surrounding whitespace', () => {
    assert.equal(nameSchema.parse('\u00a0Maya Chen \n'), 'Maya Chen');
  });

  it('keeps accents, emoji and markup as typed', () => {
    assert.equal(nameSchema.parse('Zoë <b>李</b> 🚌'), 'Zoë <b>李</b> 🚌');
  });

  it('parses blank optional text to null', () => {
    assert.equal(createOptionalTextSchema('Needs').parse('  '), null);
  });

  const invalidCases = [
    ['blank text', '   ', 'Name is required'],
    ['a missing value', undefined, 'Name is required'],
    ['a number', 4, 'Name must be text'],
    ['121 characters', 'a'.repeat(121), 'Name can have at most 120 characters'],
    ['a NUL character', 'Ma\0ya', "Name contains a character that can't be saved"],
    ['an unpaired surrogate', 'Bus \ud83d', "Name contains a character that can't be saved"],
  ];
  for (const [description, input, expectedMessage] of invalidCases) {
    it(`rejects ${description}`, () => {
      assert.equal(getErrorMessage(nameSchema, input), expectedMessage);
    });
  }
});

describe('createIntegerSchema', () => {
  const schema = createIntegerSchema('Escorts', 0, 9);

  it('parses the digits of a text input', () => {
    assert.equal(schema.parse(' 02 '), 2);
  });

  for (const input of ['', '1.5', '1e0', 'two', '-1', 10, null, true]) {
    it(`rejects ${JSON.stringify(input)} and names the range`, () => {
      assert.equal(getErrorMessage(schema, input), 'Escorts must be a whole number from 0 to 9');
    });
  }
});

describe('emailSchema', () => {
  it('trims and lowercases', () => {
    assert.equal(emailSchema.parse(" Dana.O'Neil+bus@Example.COM "), "dana.o'neil+bus@example.com");
  });

  it('rejects an address without a top-level domain', () => {
    assert.equal(
      getErrorMessage(emailSchema, 'dana@example'),
      'Enter an email such as name@example.com',
    );
  });
});

describe('phoneSchema', () => {
  for (const input of [
    '(617) 555-0142',
    '617.555.0142',
    '+44 20 7946 0958',
    '(+44) 20 7946 0958',
  ]) {
    it(`accepts ${input}`, () => {
      assert.equal(phoneSchema.parse(input), input);
    });
  }

  it('removes the direction marks and non-breaking hyphen of a number copied from a contact', () => {
    assert.equal(phoneSchema.parse('\u202d+1 (617) 555\u20110142\u202c'), '+1 (617) 555-0142');
  });

  it('parses an empty field to null', () => {
    assert.equal(phoneSchema.parse(''), null);
  });

  it('rejects words', () => {
    assert.equal(
      getErrorMessage(phoneSchema, 'call the office'),
      'Enter a phone number such as 617 555 0142',
    );
  });
});

describe('date and time schemas', () => {
  it('converts an instant with an offset to UTC', () => {
    assert.equal(instantSchema.parse('2027-01-12T07:50:00-05:00'), '2027-01-12T12:50:00.000Z');
  });

  const invalidCases = [
    [instantSchema, '2027-01-12T07:50:00', 'Choose a valid date and time'],
    [instantSchema, 'tomorrow', 'Choose a valid date and time'],
    [dateSchema, '2027-02-29', 'Choose a valid date'],
    [dateSchema, '0027-01-12', 'Choose a year from 2000 to 2099'],
    [localTimeSchema, '24:00', 'Enter a time such as 07:30'],
    [localTimeSchema, '07:30:00', 'Enter a time such as 07:30'],
  ];
  for (const [schema, input, expectedMessage] of invalidCases) {
    it(`rejects ${input}`, () => {
      assert.equal(getErrorMessage(schema, input), expectedMessage);
    });
  }
});

describe('createDateRangeSchema', () => {
  const getRangeError = (endDate) =>
    getErrorMessage(createDateRangeSchema({}), { startDate: '2027-01-12', endDate });

  it('accepts an end 366 days after the start', () => {
    assert.equal(getRangeError('2028-01-13'), undefined);
  });

  it('rejects an end 367 days after the start', () => {
    assert.equal(
      getRangeError('2028-01-14'),
      'The end date can be at most 366 days after the start date',
    );
  });

  it('rejects an end before the start', () => {
    assert.equal(getRangeError('2027-01-11'), "The end date can't be before the start date");
  });
});

describe('placeSchema', () => {
  it('accepts an address without a pin', () => {
    assert.deepEqual(placeSchema.parse({ address: '8 Cedar Ct' }), {
      label: '',
      address: '8 Cedar Ct',
      lat: null,
      lng: null,
    });
  });

  const invalidCases = [
    ['a pin without a label or address', { lat: 42, lng: -71 }, 'Address is required'],
    ['a latitude alone', { label: 'Home', lat: 42 }, 'A map pin needs both latitude and longitude'],
    ['the point 0, 0', { label: 'Home', lat: 0, lng: 0 }, 'The point 0, 0 is not a valid map pin'],
    [
      'a latitude out of range',
      { label: 'Home', lat: -122, lng: 37 },
      'Latitude must be a number from -90 to 90',
    ],
  ];
  for (const [description, input, expectedMessage] of invalidCases) {
    it(`rejects ${description}`, () => {
      assert.equal(getErrorMessage(placeSchema, input), expectedMessage);
    });
  }
});

describe('listQuerySchema', () => {
  it('rejects a limit above 500', () => {
    assert.equal(
      getErrorMessage(listQuerySchema, { limit: '501' }),
      'limit must be a whole number from 1 to 500',
    );
  });
});
