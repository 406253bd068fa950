import App from '@ridebell/mobile/App';
import { getDevelopmentApiUrl } from '@ridebell/mobile/src/config/apiUrl';
import { createServices } from '@ridebell/mobile/src/services/createServices';
import { registerRootComponent } from 'expo';
import { createPreviewAdapters } from './createPreviewAdapters';
import './preview.css';

const { hostname, search } = window.location;
const apiUrl = new URLSearchParams(search).get('apiUrl') ?? getDevelopmentApiUrl(hostname);
const adapters = createPreviewAdapters();
const services = createServices({ adapters, apiUrl });

// Playwright and the browser's console control the fakes through this.
globalThis.previewAdapters = adapters;

function PreviewApp() {
  return <App services={services} />;
}

registerRootComponent(PreviewApp);
