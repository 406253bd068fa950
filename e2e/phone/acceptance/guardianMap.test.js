import { connectSocket } from '@ridebell/dev/fixtures/index.js';
import { screen, waitFor } from '@testing-library/react-native';
import { expectText, openTab } from '../support/actions.js';
import {
  launchGuardianScenario,
  POINT_2_MINUTES_AWAY,
  postPosition,
} from '../support/guardianApp.js';
import { setUpPhoneServer } from '../support/phoneApp.js';

const server = setUpPhoneServer();

test("check 9: the marker on the guardian's Map follows the driver, and an ETA is shown", async () => {
  const scenario = await launchGuardianScenario(server, { isStarted: true });
  const driverConnection = await connectSocket(scenario.driver);
  await postPosition(scenario);
  await openTab('Map');
  await expectText('5 min away');
  const { lat, lng } = POINT_2_MINUTES_AWAY;

  await driverConnection.emitWithAck('position', {
    manifestId: scenario.manifest.id,
    lat,
    lng,
    speed: 10,
    at: server.clock.now(),
  });

  const marker = screen.getByLabelText('Bus 4, live location');
  await waitFor(() => expect(marker).toHaveAccessibilityValue({ text: `${lat},${lng}` }), {
    timeout: 15_000,
  });
  await expectText('2 min away');
});
