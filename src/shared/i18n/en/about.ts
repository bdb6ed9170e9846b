import type { Messages } from '../ko';

export const about: Messages['about'] = {
  title: 'About',
  tagline: 'One tree ring for each year without a home.',
  accept: 'I understand',
  disclaimerMarkdown: `
## An estimate, for reference only
The score is worked out from what you enter. It is not legal advice.

## An unofficial app
It is not affiliated with any government body or with 청약홈, the official application site.

## Confirm on 청약홈 before you apply
Each announcement decides real eligibility and scores. A score entered too high can get a win cancelled.

## Nothing leaves this device
There is no sign-in, no advertising and no data collection.
`,
  storageNote: 'There is no backup, so deleting the app deletes your profiles too.',
  language: 'Language',
  languageNames: { ko: '한국어', en: 'English' },
  formatVersion: (version) => `Version ${version}`,
};
