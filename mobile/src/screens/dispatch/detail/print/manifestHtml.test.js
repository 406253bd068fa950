import {
  createDriver,
  createInstant,
  createManifest,
  createPickup,
  createRider,
  createVehicle,
  ORGANIZATION,
} from '../../../../../../domain/test/builders';
import { buildManifestHtml } from './manifestHtml';

function buildHtml(manifestFields, organizationFields) {
  const manifest = createManifest({ riders: [], ...manifestFields });
  const organization = { ...ORGANIZATION, name: 'Maple School Bus', ...organizationFields };
  return buildManifestHtml(manifest, organization, createInstant('06:00'));
}

test("every field of users' text is escaped", () => {
  const text = '<em>Tom & Ann</em>';
  const rider = createRider(text, { needs: text });
  const manifestFields = {
    name: text,
    status: 'cancelled',
    cancellationNote: text,
    driver: createDriver(text),
    vehicle: createVehicle(text),
    riders: [rider],
    stops: [createPickup(text, '07:50', { rider, place: { label: text, address: `1 ${text}` } })],
  };

  const html = buildHtml(manifestFields, { name: text, phone: text });

  expect(html).not.toContain('<em>');
  expect(html).toContain('&lt;em&gt;Tom &amp; Ann&lt;/em&gt;');
});

test("times are in the organization's format", () => {
  expect(buildHtml({}, { timeFormat: '12h' })).toContain('7:50 AM');
});

test("a rider's wheelchair, escorts and needs are printed", () => {
  const rider = createRider('Maya', { usesWheelchair: true, needs: 'Side ramp' });

  const html = buildHtml({ stops: [createPickup('Maya', '07:50', { rider, escortCount: 1 })] });

  expect(html).toContain('Wheelchair · 1 escort · Side ramp');
});

test('a cancelled stop is marked in words', () => {
  const html = buildHtml({ stops: [createPickup('Maya', '07:50', { state: 'cancelled' })] });

  expect(html).toContain('<b>Cancelled</b>');
});

test('an empty draft prints no missing value', () => {
  const html = buildHtml({ status: 'draft', name: null, driver: null, vehicle: null, stops: [] });

  expect(html).not.toMatch(/undefined|null|false/);
});
