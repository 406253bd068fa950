import { addRider, createProvider, createTripScenario } from '@ridebell/dev/fixtures/index.js';
import { addDays, LIMITS } from '@ridebell/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { chooseDate, expectText, pressControl } from '../support/actions.js';
import { setUpPhoneServer } from '../support/phoneApp.js';
import { openRecordsMenuItem } from '../support/records.js';

const ROSTER = [
  'Student Name,PU Address,Remarks 2',
  'Jonah Reyes,210 Birch Ave,Booster seat',
  'Sofia Reyes,210 Birch Ave,',
].join('\n');
const ROSTER_WITH_ERROR = `${ROSTER}\n,8 Cedar Ct,`;

const server = setUpPhoneServer();

describe('rider import', () => {
  async function chooseFile(content, { isOnline = true } = {}) {
    const { admin, path } = await createProvider(server);
    const app = await openRecordsMenuItem(admin, 'Import riders');
    app.adapters.files.setNextFile({ name: 'roster.csv', content });
    app.setOnline(isOnline);
    await pressControl('Choose a file');
    return { ...app, listRiders: async () => (await admin.api.get(`${path}/riders`)).items };
  }

  async function mapColumn(header, fieldLabel) {
    await pressControl(header);
    await pressControl(fieldLabel);
  }

  async function importRiders() {
    await pressControl('Preview');
    await pressControl('Import');
    await expectText('2 riders imported');
  }

  test('shows the proposed field and the sample values of a column', async () => {
    await chooseFile(ROSTER);

    const column = await screen.findByLabelText('Student Name');

    expect(column).toHaveAccessibilityValue({ text: 'Name' });
    expect(column).toHaveTextContent(/Jonah Reyes · Sofia Reyes/);
  });

  test('the preview lists the riders and stores none', async () => {
    const { listRiders } = await chooseFile(ROSTER);

    await pressControl('Preview');

    await expectText('Sofia Reyes');
    expect(await listRiders()).toEqual([]);
  });

  test('imports a column as the field that the user chose', async () => {
    const { listRiders } = await chooseFile(ROSTER);
    await mapColumn('Remarks 2', 'Needs');

    await importRiders();

    expect(await listRiders()).toMatchObject([{ needs: 'Booster seat' }, { needs: null }]);
  });

  test('asks for the name column when none is recognized', async () => {
    await chooseFile('Who,PU Address\nJonah Reyes,210 Birch Ave');

    await expectText(/^Choose the column with the rider's name/);
    expect(screen.getByLabelText('Preview')).toBeDisabled();
  });

  test('names the row of an error, and offers no import', async () => {
    await chooseFile(ROSTER_WITH_ERROR);

    await pressControl('Preview');

    await expectText('Row 4');
    expect(screen.queryByLabelText('Import')).toBeNull();
  });

  test('a corrected file keeps the changed column mapping', async () => {
    const { adapters } = await chooseFile(ROSTER_WITH_ERROR);
    await mapColumn('Remarks 2', 'Needs');
    await pressControl('Preview');
    await expectText('Row 4');
    adapters.files.setNextFile({ name: 'corrected.csv', content: ROSTER });

    await pressControl('Other file');

    expect(await screen.findByLabelText('Remarks 2')).toHaveAccessibilityValue({ text: 'Needs' });
  });

  test('the result leads to the addresses that need a pin', async () => {
    await chooseFile(ROSTER);
    await importRiders();

    await pressControl('Set map pins');

    await expectText('Jonah Reyes and Sofia Reyes');
  });

  test('refuses a file over the size limit without the server', async () => {
    await chooseFile(new Uint8Array(LIMITS.importFileBytes + 1), { isOnline: false });

    await expectText(/^A file can be at most 10 MB/);
  });

  test('a failed upload is retried with the same file', async () => {
    const { setOnline } = await chooseFile(ROSTER, { isOnline: false });
    await expectText('Retry');
    setOnline(true);

    await pressControl('Retry');

    await expectText('Student Name');
  });
});

describe('export', () => {
  async function waitForSharedFile({ files }) {
    await waitFor(() => expect(files.sharedFiles).toHaveLength(1));
    return files.sharedFiles[0];
  }

  test('shares the riders as CSV with one byte order mark', async () => {
    const provider = await createProvider(server);
    await addRider(provider, { name: 'Linh Nguyễn' });
    const { adapters } = await openRecordsMenuItem(provider.admin, 'Export');

    await pressControl('Share riders');

    const { mimeType, text } = await waitForSharedFile(adapters);
    expect(mimeType).toBe('text/csv');
    expect(text).toMatch(/^\ufeff[^\ufeff]+Linh Nguyễn/);
  });

  test('shares the trip log of the chosen dates', async () => {
    const { admin, manifest } = await createTripScenario(server, { leadMinutes: 24 * 60 });
    const { adapters } = await openRecordsMenuItem(admin, 'Export');
    await pressControl('Last day');
    await chooseDate(manifest.date);

    await pressControl('Share trip log');

    const { name, text } = await waitForSharedFile(adapters);
    expect(name).toBe(`trip-log-${addDays(manifest.date, -30)}-to-${manifest.date}.csv`);
    expect(text).toContain('Route 4 AM');
  });
});
