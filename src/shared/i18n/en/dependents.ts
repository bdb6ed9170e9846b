import type { Messages } from '../ko';
import { createDatedQuestion } from './dated-question';
import { formatDay, formatMonths } from './formats';

export const dependents: Messages['dependents'] = {
  add: 'Add a person',
  describeEmpty: (points) => `No dependents — ${points} points`,
  emptyBody: 'Add a spouse, children or parents to see whether each one counts, and why.',
  neverCounted: "You, brothers and sisters, a child's spouse, a step-parent and an unborn child never count.",
  countLabel: 'Dependents counted',
  formatHeadcount: (count) => String(count),
  describeLimit: (maxCount) =>
    `A profile holds up to ${maxCount} people besides a spouse. Delete one to make room.`,
  describePerson: (relation, birthDate) => `${relation} · born ${formatDay(birthDate)}`,
  describeEdit: (person) => `Edit: ${person}`,
  relationLabel: 'Relation',
  changeRelation: 'Change the relation',
  relations: {
    spouse: 'Spouse',
    child: 'Child',
    parent: 'Parent',
    spouseParent: "Spouse's parent",
    grandparent: 'Grandparent',
    spouseGrandparent: "Spouse's grandparent",
    grandchild: 'Grandchild',
  },
  birthDateLabel: 'Their birth date',
  birthDateHint: 'As on the resident register (주민등록표등본).',
  optionalBirthDateHint: 'As on the resident register. Optional unless they own a home.',
  registerDateLabel: 'Same resident register since',
  registerDateHint: 'As on their register abstract (주민등록표초본). After a break, the day they rejoined.',
  askResidence: createDatedQuestion("Are they on your or your spouse's register, and living there?"),
  residenceHint: 'A stepchild must be on your own register.',
  residences: {
    together: 'Yes, registered and living there',
    livesElsewhere: 'Registered, but living elsewhere',
    otherRegister: 'On another register',
  },
  askHouseholdHead: createDatedQuestion('Are you the household head (세대주)?'),
  askOwnsHome: createDatedQuestion('Do they own a home that counts?'),
  askSpouseOwnsHome: createDatedQuestion('Does their husband or wife own a home?'),
  spouseOwnsHomeHint:
    'Wherever that person lives. If that owner is on your register, add them as a person too.',
  askOwnerSpouse: (person) => `Is this owner married to “${person}”? If so, neither counts as a dependent.`,
  confirmOwnerSpouse: 'They are a couple',
  askEverMarried: createDatedQuestion('Are they, or have they ever been, married?'),
  askParentsDeceased: createDatedQuestion('Have both their parents died?'),
  showRareExclusions: 'Nationality, time abroad and other rare cases',
  askRareExclusion: createDatedQuestion('Does any of these apply?'),
  rareExclusions: {
    none: { label: 'None of these' },
    foreignNational: { label: 'Not a Korean national' },
    longStayAbroad: {
      label: 'Abroad for over 90 days running',
      description:
        'For a parent or grandparent, within 3 years. For a child of 30 or over, within the required time on the register. For a younger child, on the reference date.',
    },
    careFacility: { label: 'Registered at a care facility for the elderly within 3 years' },
    spouseNotHead: { label: "On your spouse's separate register, where your spouse is not head" },
  },
  deleteTitle: 'Delete this person?',
  deleteBody: 'Everything entered about them will be erased.',
  deleteSpouseBody: 'The Home tab will also show you as not married.',
  statuses: {
    counted: 'Counted',
    notCounted: 'Not counted',
    dateMissing: 'Not counted — date missing',
    unanswered: 'Not counted — answer needed',
  },
  describeRegisterPeriod: {
    registerPeriodMet: (months) =>
      `On the same register for at least ${formatMonths(months)} without a break.`,
    registerPeriodShort: (months) =>
      `On the same register for less than the required ${formatMonths(months)}.`,
  },
  reasons: {
    spouse: 'A spouse counts on any register.',
    youngDescendant: 'Under 30 and never married.',
    otherRegister: "They are not on your or your spouse's register.",
    livesElsewhere: 'They must really live at the registered address.',
    foreignNational: 'Only a spouse can count without Korean nationality.',
    longStayAbroad: 'They were abroad for over 90 days running.',
    careFacility: 'They were registered at a care facility within the last 3 years.',
    spouseNotHead: 'Your spouse must be the head of their separate register.',
    bornAfterReference: 'Not yet born on the reference date.',
    registeredAfterReference: 'Not yet on the register on the reference date.',
    applicantNotMarried: 'You are not married on the reference date.',
    ownsHome: 'A parent or grandparent who owns a home does not count, at any age.',
    spouseOwnsHome: 'Their husband or wife owns a home.',
    notHouseholdHead: 'A parent or grandparent counts only when you are the household head.',
    everMarried: 'Someone who has been married does not count, even after a divorce.',
    parentAlive: 'A grandchild counts only when both their parents have died.',
    birthDateMissing: 'Enter their birth date.',
    registerDateMissing: 'Enter the day they joined the register.',
    householdHeadUnanswered: 'Say whether you are the household head.',
    spouseHomeUnanswered: 'Say whether their husband or wife owns a home.',
  },
  describeCountsFrom: (day) => `Will count from ${formatDay(day)}.`,
  ownershipEffects: {
    outsideHousehold:
      'They own a home but are outside the household on that day, so your years without a home stand.',
    exemptByAge: 'They own a home but are 60 or over, so your years without a home stand.',
    descendant: 'Their home makes your home points 0, until they sell it or leave the register.',
    birthDateNeeded:
      'They own a home, so your home points are 0 until their birth date shows that they are 60 or over.',
  },
  describeExemptFrom: (day) => `Their home makes your home points 0 until they turn 60 on ${formatDay(day)}.`,
};
