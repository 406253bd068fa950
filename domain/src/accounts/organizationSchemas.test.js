import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { getErrorMessage } from '../../test/schemas.js';
import {
  invitationSchema,
  linkApprovalSchema,
  linkRequestSchema,
  organizationSchema,
} from './organizationSchemas.js';

describe('organizationSchema', () => {
  it('rejects an unknown time zone', () => {
    const input = { name: 'Acme', type: 'school_bus', timeZone: 'America/Boston' };

    assert.equal(getErrorMessage(organizationSchema, input), 'Choose a valid time zone');
  });
});

describe('invitationSchema', () => {
  it('rejects a role that is not a staff role', () => {
    const input = { email: 'dana@example.com', role: 'guardian' };

    assert.equal(getErrorMessage(invitationSchema, input), 'Choose a role');
  });
});

describe('linkRequestSchema', () => {
  const request = { inviteCode: 'ABCD2345', role: 'guardian', riderName: 'Maya' };

  it('normalizes a code typed in lower case with a hyphen', () => {
    assert.deepEqual(linkRequestSchema.parse({ ...request, inviteCode: ' abcd-2345 ' }), request);
  });

  it('rejects a staff role', () => {
    assert.equal(
      getErrorMessage(linkRequestSchema, { ...request, role: 'admin' }),
      'Choose guardian or rider',
    );
  });
});

describe('linkApprovalSchema', () => {
  it('merges ids that differ only in case', () => {
    const id = randomUUID();

    assert.deepEqual(linkApprovalSchema.parse({ riderIds: [id, id.toUpperCase()] }).riderIds, [id]);
  });

  it('rejects an empty rider list', () => {
    assert.equal(
      getErrorMessage(linkApprovalSchema, { riderIds: [] }),
      'Choose at least one rider',
    );
  });
});
