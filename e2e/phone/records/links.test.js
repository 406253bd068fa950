import {
  addGuardian,
  addRider,
  addRiders,
  addStaffMember,
  buildHomePlace,
  createProvider,
  listAlerts,
  requestLink,
} from '@ridebell/dev/fixtures/index.js';
import { screen } from '@testing-library/react-native';
import { expectText, pressControl } from '../support/actions.js';
import { setUpPhoneServer } from '../support/phoneApp.js';
import { listLinkedRiderNames, openRecordsMenuItem, openRider } from '../support/records.js';

const server = setUpPhoneServer();

async function createRoster() {
  const provider = await createProvider(server);
  const [maya, jonah] = await addRiders(provider, 3);
  return { provider, admin: provider.admin, maya, jonah };
}

describe('link requests', () => {
  async function openRequest(requestFields) {
    const { provider, admin } = await createRoster();
    const requester = await requestLink(provider, requestFields);
    await openRecordsMenuItem(admin, 'Link requests');
    return requester;
  }

  async function approveRequest() {
    await pressControl('Approve');
    await pressControl('Approve 1 request');
    await expectText('No requests are waiting');
  }

  async function approveExactMatches() {
    await pressControl('Select all');
    await pressControl('Review 2 requests');
    await pressControl('Approve 2 requests');
  }

  test('no rider is chosen by default', async () => {
    await openRequest();

    expect(await screen.findByRole('checkbox', { name: 'Maya Chen' })).not.toBeChecked();
    expect(screen.getByLabelText('Approve')).toBeDisabled();
  });

  test('"Approve" shows who gets which rider before it gives access', async () => {
    const guardian = await openRequest();
    await pressControl('Maya Chen');

    await pressControl('Approve');

    await expectText('Becomes a guardian of');
    await expectText(guardian.email);
    await expectText('14 Alder St');
    expect(await listLinkedRiderNames(guardian)).toEqual([]);
  });

  test('a guardian is approved for several riders', async () => {
    const guardian = await openRequest();
    await pressControl('Maya Chen');
    await pressControl('Find another rider');
    await pressControl('Jonah Reyes');

    await approveRequest();

    expect(await listLinkedRiderNames(guardian)).toEqual(['Jonah Reyes', 'Maya Chen']);
  });

  test("a rider's own account gets only the rider that was chosen last", async () => {
    const account = await openRequest({ role: 'rider' });
    await pressControl('Maya Chen');
    await pressControl('Find another rider');
    await pressControl('Jonah Reyes');

    await approveRequest();

    expect(await listLinkedRiderNames(account)).toEqual(['Jonah Reyes']);
  });

  test('approving all exact matches leaves out a name that two riders have', async () => {
    const { provider, admin } = await createRoster();
    await addRider(provider, { name: 'Maya Chen', defaultPickup: buildHomePlace(7) });
    const guardians = await Promise.all(
      ['Maya Chen', 'Jonah Reyes', 'Ella Novak'].map((riderName) =>
        requestLink(provider, { riderName }),
      ),
    );
    await openRecordsMenuItem(admin, 'Link requests');

    await approveExactMatches();

    await expectText('2 requests approved');
    const riderNames = await Promise.all(guardians.map(listLinkedRiderNames));
    expect(riderNames).toEqual([[], ['Jonah Reyes'], ['Ella Novak']]);
  });

  test('a refused approval shows its reason, and the next one still applies', async () => {
    const { provider, admin, maya } = await createRoster();
    await addGuardian(provider, [maya], { role: 'rider' });
    await requestLink(provider, { role: 'rider', riderName: 'Maya Chen' });
    const guardian = await requestLink(provider, { riderName: 'Jonah Reyes' });
    await openRecordsMenuItem(admin, 'Link requests');

    await approveExactMatches();

    await expectText(/^Maya Chen is already linked to another rider account/);
    expect(await listLinkedRiderNames(guardian)).toEqual(['Jonah Reyes']);
  });

  test('declining removes the request and alerts the requester', async () => {
    const guardian = await openRequest();
    await pressControl('Decline');

    await pressControl('Decline request');

    await expectText('No requests are waiting');
    expect(await listAlerts(guardian, 'link_decided')).toHaveLength(1);
    expect(await listLinkedRiderNames(guardian)).toEqual([]);
  });
});

describe("a rider's links", () => {
  async function openLinkMenu(role) {
    const { provider, admin, maya } = await createRoster();
    const account = await addGuardian(provider, [maya], { role });
    await openRider(admin, maya);
    await pressControl('Manage Grace Chen');
    return account;
  }

  test('a sibling is added to a linked guardian', async () => {
    const guardian = await openLinkMenu('guardian');
    await pressControl('Add a sibling');
    await pressControl('Jonah Reyes');

    await pressControl('Link');

    await expectText('Grace Chen is linked to Jonah Reyes');
    expect(await listLinkedRiderNames(guardian)).toEqual(['Jonah Reyes', 'Maya Chen']);
  });

  test('an existing guardian is linked to the rider', async () => {
    const { provider, admin, maya, jonah } = await createRoster();
    const guardian = await addGuardian(provider, [maya]);
    await openRider(admin, jonah);
    await pressControl('Link guardian');
    await pressControl('Grace Chen');

    await pressControl('Link');

    await screen.findByLabelText('Manage Grace Chen');
    expect(await listLinkedRiderNames(guardian)).toEqual(['Jonah Reyes', 'Maya Chen']);
  });

  test.each(['guardian', 'rider'])('unlinking ends the access of a %s', async (role) => {
    const account = await openLinkMenu(role);
    await pressControl('Remove link');

    await pressControl('Unlink');

    await expectText('Nobody gets alerts');
    expect(await listLinkedRiderNames(account)).toEqual([]);
  });

  test('a dispatcher sees who is linked, without controls to change it', async () => {
    const { provider, maya } = await createRoster();
    const guardian = await addGuardian(provider, [maya]);

    await openRider(await addStaffMember(provider, 'dispatcher'), maya);

    await expectText(guardian.email);
    expect(screen.queryByLabelText(/^(Manage|Link guardian)/)).toBeNull();
  });
});
