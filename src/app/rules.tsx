export { RulesPage as default } from '@/pages/rules';
