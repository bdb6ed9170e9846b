import type { Messages } from '../ko';
import {
  formatDependentBand as formatKoreanDependentBand,
  formatPeriodBand as formatKoreanPeriodBand,
} from '../ko/formats';
import { formatDay, formatDependentBand, formatDuration, formatPeriodBand, formatPoints } from './formats';

export const calculator: Messages['calculator'] = {
  tabs: { home: 'Home', dependents: 'Dependents', account: 'Account' },
  parts: { home: 'Years without a home', dependents: 'Dependents', account: 'Subscription account age' },
  footer: 'Estimate only — confirm on the official site',
  totalUnknown: 'Enter a birth date to see the total',
  describeTotal: (total, maxTotal) => `Total ${total} out of ${maxTotal}`,
  formatOutOf: (maxPoints) => `/ ${maxPoints}`,
  officialBand: 'What to select on 청약홈',
  formatOfficialPeriodBand: (band) => `${formatKoreanPeriodBand(band)}\n${formatPeriodBand(band)}`,
  formatOfficialDependentBand: (band) => `${formatKoreanDependentBand(band)}\n${formatDependentBand(band)}`,
  reference: {
    title: 'Reference date',
    change: 'Change the reference date',
    hint: "Enter an announcement date (입주자모집공고일), past or future, to see that day's score under that day's rules.",
    asOfToday: 'As of today',
    asOfPast: 'As of a past date',
    asOfFuture: 'As of a future date',
  },
  nextPoint: {
    title: 'Next point',
    describeIncrease: (day, points) => `${formatPoints(points)} on ${formatDay(day)}`,
    describeTimeLeft: (duration) => `${formatDuration(duration)} to go.`,
    describeTimeAfterReference: (duration) => `${formatDuration(duration)} after the reference date.`,
    describeMaximumDay: (day, maxPoints) =>
      `If nothing changes, you reach the full ${maxPoints} on ${formatDay(day)}.`,
    unscheduled: {
      maximum: 'Maximum reached',
      householdChange: 'Depends on household change',
      dateNeeded: 'Enter the needed date to find out',
      ownsHome: 'None while the household owns a home',
      futureOwner: 'None: someone who owns a home joins the household first',
      noAccount: 'Points start when you open an account',
    },
  },
  dateErrors: {
    birthMissing: 'A birth date is needed to work out the score.',
    marriageMissing: 'Without this date, this marriage cannot start your count.',
    saleMissing: 'A sale date is needed to count the years.',
    beforeBirth: 'This is before the birth date, so it is left out of the score.',
    underage: 'This is before your 16th birthday, so it is left out of the score. Check the year.',
    notBeforeCurrentMarriage:
      'A first marriage must come before your current marriage, so this date is left out of the score.',
    afterReference: 'This is after the reference date, so it earns no points on that day.',
    marriageAfterReference: 'This is after the reference date, so you are scored as not married on that day.',
    saleAfterReference: 'This is after the reference date, so the home is still owned on that day.',
    spouseAccountAfterReference: 'This is after the reference date, so there is no bonus on that day.',
  },
};
