import App from '@ridebell/mobile/App';
import { getDevelopmentApiUrl } from '@ridebell/mobile/src/config/apiUrl';
import { createServices } from '@ridebell/mobile/src/services/createServices';
import { registerRootComponent } from 'expo';
import { createPreviewAdapters } from './createPreviewAdapters';
import './preview.css';

const { hostname, search } = window.location;
const parameters = new URLSearchParams(search);
const apiUrl = parameters.get('apiUrl') ?? getDevelopmentApiUrl(hostname);
const adapters = createPreviewAdapters();
if (parameters.has('allowPush')) adapters.push.setPermission({ isGranted: true });
const services = createServices({ adapters, apiUrl });

// Playwright and the browser's console control the fakes through this.
globalThis.previewAdapters = adapters;

function PreviewApp() {
  return <App services={services} />;
}

registerRootComponent(PreviewApp);
