export { ReferenceDateBadge } from './reference-date-badge';
export { TotalPoints } from './total-points';
