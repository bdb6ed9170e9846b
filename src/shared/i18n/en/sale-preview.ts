import type { Messages } from '../ko';
import { formatDay } from './formats';

export const salePreview: Messages['salePreview'] = {
  title: 'Preview a planned sale',
  intro: 'This supposes that the household sells all its homes on one day. Your profile is not changed.',
  dateLabel: 'Planned sale date',
  dateHint: 'The day the transfer of title will be filed.',
  beforeReference:
    'This is before the reference date. If the home is already sold, change your answers on the Home tab.',
  describeResult: (day) => `Home points on ${formatDay(day)}`,
  dateNeeded: 'First enter or correct the dates on the Home tab.',
};
