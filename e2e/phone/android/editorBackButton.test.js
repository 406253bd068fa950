import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { expectNoText, expectText, pressControl } from '../support/actions.js';
import { chooseOption, createPlanningScenario, openNewManifest } from '../support/editorActions.js';
import { setUpPhoneServer } from '../support/phoneApp.js';

const server = setUpPhoneServer();

function pressBackButton() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

async function openEditedManifest() {
  await openNewManifest(await createPlanningScenario(server));
  await chooseOption('Driver', 'Sam Ortiz');
}

test('the back button closes an open sheet and stays in the editor', async () => {
  await openEditedManifest();
  await pressControl('Add riders');
  await expectText('Select all');

  pressBackButton();

  await expectNoText('Select all');
  await expectNoText('Discard your changes?');
  await expectText('Sam Ortiz');
});

test('the back button asks before it discards an edited manifest', async () => {
  await openEditedManifest();

  pressBackButton();

  await expectText('Discard your changes?');
});
