import { registerRootComponent } from 'expo';
import App from './App';
import { defineLocationTask, nativeAdapters } from './src/adapters';
import { getApiUrl } from './src/config/apiUrl';
import { createServices } from './src/services/createServices';

const services = createServices({ adapters: nativeAdapters, apiUrl: getApiUrl() });

defineLocationTask(services.positionPublisher);

function NativeApp() {
  return <App services={services} />;
}

registerRootComponent(NativeApp);
