import type { Messages } from '../ko';

export const common: Messages['common'] = {
  locale: 'en-US',
  appName: 'Naite',
  subtitle: 'Housing-subscription points calculator',
  yes: 'Yes',
  no: 'No',
  done: 'Done',
  cancel: 'Cancel',
  close: 'Close',
  back: 'Back',
  delete: 'Delete',
  retry: 'Retry',
  menu: 'Menu',
  today: 'Today',
  loading: 'Loading',
  saveFailed: "Couldn't save; try again",
  loadFailedTitle: "Couldn't load your profiles",
  loadFailedBody: "The device's storage could not be read. Nothing has been erased or changed.",
  notFoundTitle: 'No such screen',
  notFoundBody: 'The address seems to be wrong. Start again from your profiles.',
  goToProfiles: 'Go to Profiles',
};
