import RunManifestScreen from './RunManifestScreen';

export const DRIVER_ROUTES = { RunManifest: RunManifestScreen };
