import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { expectText } from '../support/actions.js';
import { openManifestsTab } from '../support/dayActions.js';
import { addScenarioManifest, createPlanningScenario } from '../support/editorActions.js';
import { setUpPhoneServer } from '../support/phoneApp.js';

const server = setUpPhoneServer();

test('the back button ends a selection and stays on the Manifests tab', async () => {
  const scenario = await createPlanningScenario(server);
  await addScenarioManifest(scenario);
  await openManifestsTab(scenario, ['Select', 'Select all']);

  act(() => DeviceEventEmitter.emit('hardwareBackPress'));

  await expectText('Select');
});
