import type { Messages } from '../ko';
import { formatDay } from './formats';

export const account: Messages['account'] = {
  ownGroup: 'Your account',
  spouseGroup: "Your spouse's account",
  marriedHint: "The same answer as on the Home tab, which also asks about your spouse's homes.",
  dates: {
    accountOpenDate: {
      label: 'Account open date',
      hint: "The 순위기산일 on the bank's certificate. If a 청약저축 was converted to 종합저축, the day of conversion.",
    },
    spouseAccountOpenDate: {
      label: "Spouse's account open date",
      hint: "As on the bank's certificate. Leave it empty if there is no account, or it has already won.",
    },
  },
  rawPeriod: 'Raw period',
  excludedPeriod: 'Minor period excluded',
  effectivePeriod: 'Effective period',
  basePoints: 'Base points',
  spouseBonus: 'Spouse bonus',
  none: 'None',
  describeCap: (sum, maxPoints) => `Together that is ${sum}, but this part is capped at ${maxPoints}.`,
  describeBonusStart: (day) => `The spouse bonus applies to announcements from ${formatDay(day)}.`,
  notMarriedOnReference: 'You are not yet married on the reference date, so the spouse bonus is 0.',
  zeroReasons: {
    birthDateNeeded: 'Your birth date is needed to work out any time held as a minor.',
    noAccount: 'Enter the open date of your own account to get points.',
    openDateInvalid: 'No period can be counted from this open date. See the message above.',
  },
};
