export { TodayProvider, useToday } from './today-provider';
