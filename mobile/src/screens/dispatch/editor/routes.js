import ManifestEditorScreen from './ManifestEditorScreen';

export const EDITOR_ROUTES = { ManifestEditor: ManifestEditorScreen };
