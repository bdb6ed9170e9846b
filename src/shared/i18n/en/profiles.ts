import type { Messages } from '../ko';
import { formatCount, formatInstant } from './formats';

export const profiles: Messages['profiles'] = {
  title: 'Profiles',
  create: 'New profile',
  defaultName: 'My score',
  emptyTitle: 'No profiles yet',
  emptyBody:
    'A birth date is enough for a first score. Keep separate profiles for a spouse or another scenario.',
  unknownTitle: 'Profile not found',
  unknownBody: 'It was deleted, or it cannot be read on this device.',
  rename: 'Rename',
  duplicate: 'Duplicate',
  save: 'Save',
  nameLabel: 'Profile name',
  nameHint: 'A name that is already in use gets a number, such as (2).',
  nameEmpty: 'Enter a name.',
  deleteTitle: 'Delete this profile?',
  describeDeletion: (name) => `Everything entered in “${name}” will be erased. This cannot be undone.`,
  describeActions: (name) => `Actions for ${name}`,
  describeLastEdit: (instant) => `Edited ${formatInstant(instant)}`,
  describeNameLimit: (maxLength) => `A name can have up to ${maxLength} characters.`,
  describeLimit: (maxCount) => `You can keep up to ${maxCount} profiles. Delete one to make room.`,
  describeUnreadable: (count) =>
    `${formatCount(count, 'profile')} could not be read: the data is damaged or comes from a newer version. It has been left untouched.`,
};
