import { addStaffMember, createTripScenario } from '@ridebell/dev/fixtures/index.js';
import { expectText, openTab, pressControl } from '../support/actions.js';
import { test } from '../support/previewTest.js';

const POSITION_5_MINUTES_AWAY = { lat: 42.27573, lng: -71.15, speed: 10 };

test('a dispatcher and a guardian follow a trip as its driver runs it', async ({
  server,
  openApp,
}) => {
  const { provider, driver, guardian } = await createTripScenario(server, { riderCount: 1 });
  const boardPage = await openApp(await addStaffMember(provider, 'dispatcher'));
  const guardianPage = await openApp(guardian);
  const driverPage = await openApp(driver);

  await test.step('Start shows on Board, without GPS at first', async () => {
    await pressControl(driverPage, 'Start');
    await pressControl(driverPage, 'Continue');
    await expectText(boardPage, 'No GPS');
  });

  await test.step("the driver's position reaches both maps", async () => {
    await pressControl(guardianPage, 'Track Bus 4');
    await expectText(driverPage, 'Waiting for GPS');
    await driverPage.evaluate(
      (position) => globalThis.previewAdapters.location.emitPositions([position]),
      POSITION_5_MINUTES_AWAY,
    );
    await expectText(guardianPage, '5 min away');
    await expectText(boardPage, 'Bus 4 on the map');
  });

  await test.step('Check-in advances Board and alerts the guardian', async () => {
    await openTab(guardianPage, 'Alerts');
    await pressControl(driverPage, 'Check-in');
    await expectText(boardPage, '1/2 stops done');
    await expectText(guardianPage, 'Maya is on board');
  });

  await test.step('Check-out completes the manifest for everyone', async () => {
    await pressControl(driverPage, 'Check-out');
    await pressControl(driverPage, 'Finish trip');
    await expectText(driverPage, 'Trip complete');
    await expectText(boardPage, 'Completed');
    await expectText(guardianPage, 'Maya was dropped off');
  });
});
