import type { Messages } from '../ko';
import { createDatedQuestion } from './dated-question';

const SALE_DATE_HINT =
  "The earlier of the title register's 등기접수일 and the building register's 처리일. For a 분양권 or 입주권, the reported day of full payment, or of the name change for a gift.";

export const homeQuestions: Messages['homeQuestions'] = {
  applicantGroup: 'You',
  marriageGroup: 'Marriage',
  ownershipGroup: 'Home ownership',
  askMarried: createDatedQuestion('Are you legally married?'),
  askMarriedBefore: createDatedQuestion('Have you had a marriage that ended in divorce or death?'),
  remarriageHint: 'If you remarried the same person, enter the first registration as the date above.',
  whatCounts:
    'A right to a new home (분양권, 입주권) or a share of a home counts. An officetel, or one small, low-priced home, does not.',
  askOwnsHome: createDatedQuestion('Do you own a home that counts?'),
  askEverOwned: createDatedQuestion('Have you ever owned one?'),
  askSpouseOwnsHome: createDatedQuestion('Does your spouse own a home that counts?'),
  askSpouseEverOwned: createDatedQuestion('Has your spouse ever owned one?'),
  askAscendantOwns: createDatedQuestion('Does a parent or grandparent on your register own one?'),
  askDescendantOwns: createDatedQuestion(
    'Does a child, grandchild or their spouse on your register own one?',
  ),
  registerHint:
    "This means your resident register (주민등록표등본) or your spouse's. A brother's or sister's home does not matter.",
  addOwner: 'Add another owner',
  existingPersonHint: 'If it is someone you have already entered, choose them here.',
  notAnOwner: 'Not an owner',
  editOwner: 'Edit details',
  dates: {
    birthDate: { label: 'Birth date', hint: 'As on the resident register (주민등록표등본).' },
    marriageRegDate: {
      label: 'Marriage registration date',
      hint: 'As on the marriage certificate (혼인관계증명서), not the wedding day.',
    },
    firstMarriageRegDate: {
      label: 'First marriage registration date',
      hint: 'As on the detailed marriage certificate (혼인관계증명서).',
    },
    lastDisposalDate: { label: 'Your last sale date', hint: SALE_DATE_HINT },
    spouseLastDisposalDate: { label: "Your spouse's last sale date", hint: SALE_DATE_HINT },
  },
};
