import type { Messages } from '../ko';
import { formatDay } from './formats';

export const homeAnswer: Messages['homeAnswer'] = {
  jumpToAnswer: 'See your points and why',
  startDate: 'Counted from',
  futureStartDate: 'Count starts on',
  countedPeriod: 'Time counted',
  zeroBand: '만30세 미만 미혼자 또는 유주택자\nUnder 30 and unmarried, or an owner',
  dateNeededTitle: 'A date is needed',
  dateNeededBody: 'This is not a 0 by the rules. Enter or correct the date to get your points.',
  describeFieldLink: (label) => `Enter ${label.toLowerCase()}`,
  describeOwnerBirthDate: (relation) => `${relation}'s birth date`,
  ownsHomeTitle: 'Currently owns a home',
  ownsHomeBody: 'The years count only while nobody in the household owns a home.',
  owners: {
    applicant: 'You own a home. A new count can start on the day after you sell it.',
    spouse:
      'Your spouse owns a home, and is in your household on any register. A new count can start on the day after the sale.',
    relative:
      'A child, grandchild or their spouse owns a home. Once they sell it or leave the register, all your years count again.',
  },
  under30Title: 'Count starts at age 30 or at marriage registration',
  ownedUntilSaleTitle: 'Count starts on the day after the sale',
  describeStartAfterPlannedMarriage: (day) =>
    `Once your marriage is registered as entered, the count starts sooner, on ${formatDay(day)}.`,
  reasonTitle: 'Why this start date?',
  describeStart: {
    turned30: (day) => `The count starts on your 30th birthday, ${formatDay(day)}.`,
    marriage: (day) =>
      `You married before 30, so the count starts on the registration date, ${formatDay(day)}.`,
    firstMarriage: (day) =>
      `You first married before 30, so the count starts on that registration date, ${formatDay(day)}.`,
    ownSale: (saleDay, startDay) =>
      `Your last sale is dated ${formatDay(saleDay)}, so the count starts the next day, ${formatDay(startDay)}.`,
    spouseSale: (saleDay, startDay) =>
      `Your spouse's last sale is dated ${formatDay(saleDay)}, so the count starts the next day, ${formatDay(startDay)}.`,
  },
  leapDayNote: 'In a year with no February 29, that birthday falls on March 1.',
  candidates: {
    turned30: '30th birthday',
    marriage: 'Marriage registered',
    firstMarriage: 'First marriage registered',
    ownSale: 'Day after your sale',
    spouseSale: "Day after your spouse's sale",
  },
  selectedBadge: 'Start',
  selectionReasons: {
    turned30: 'No earlier marriage date and no later sale applies.',
    marriage: 'A marriage before 30 starts the count on the day it is registered.',
    firstMarriage: 'A marriage before 30 starts the count, even if it has since ended.',
    ownSale: 'For a former owner, the count starts afresh after the last sale.',
    spouseSale: "A spouse's home during the marriage restarts the count, as your own would.",
  },
  rejectionReasons: {
    marriedBefore30: 'Not used: you married before this day.',
    marriageNotBefore30: 'Not used: you were already 30.',
    notFirstMarriage: 'Not used: your first marriage came earlier.',
    restartedBySale: 'Not used: a sale on or after this day restarted the count.',
    saleBeforeStart: 'No effect: it is earlier than the start date.',
    sameDayAsStart: 'No effect: it is the same day as the start date.',
    saleBeforeMarriage: 'No effect: your spouse sold before the marriage was registered.',
  },
  sources: {
    annex: 'Rules on Housing Supply, Annex 1',
    firstMarriage: 'Rules on Housing Supply, Annex 1 · 청약홈 FAQ 68',
    sale: 'Rules on Housing Supply, Annex 1 and Article 23(4)',
    premaritalSale: '청약홈 FAQ 66 and 71',
  },
  describeTimeline: (startDay, referenceDay) =>
    `Timeline. The count starts on ${formatDay(startDay)}, and the reference date is ${formatDay(referenceDay)}.`,
  timelineReference: 'As of',
  premisesTitle: 'This rests on your answers',
  premises: {
    noOwner: 'Nobody in the household owns a home that counts.',
    saleAfterReference: 'The home is not yet sold on the reference date.',
    ownerExemptByAge:
      'The home of a parent or grandparent aged 60 or over is disregarded (Article 53, no. 6).',
    ownerOutsideHousehold: 'The home of a relative outside the household on that day is disregarded.',
    neverOwned: 'You have never owned one.',
    spouseNeverOwned: 'Your spouse has never owned one.',
    neverMarried: 'You have never been married.',
    noLongerMarried: "You have no spouse on that day. A former spouse's homes do not matter.",
    notYetMarried: "You are not yet married on that day, so your future spouse's homes do not matter.",
    noEarlierMarriage: 'You had no earlier marriage.',
    marriageDateIgnored: 'The marriage date is missing or cannot be right, so it was left out.',
    firstMarriageDateIgnored: 'The first marriage date is missing or cannot be right, so it was left out.',
    spouseSaleAssumedAfterMarriage:
      "With no marriage date, your spouse's sale is taken to be during the marriage.",
  },
  disputedTitle: 'Readings differ on this one day',
  describeDispute: (points, disputedPoints) =>
    `Counting from the day after the sale gives ${points} points. Counting from the day of the sale, as the ministry's FAQ 54 does, gives ${disputedPoints}. The lower figure is shown. Ask 청약홈 before you enter ${disputedPoints}.`,
};
