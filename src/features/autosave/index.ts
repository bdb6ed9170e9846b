export { AutosaveProvider, useFlushOnUnmount } from './autosave-provider';
export { SaveErrorBanner } from './save-error-banner';
