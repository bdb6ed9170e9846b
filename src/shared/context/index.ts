export { useRequiredContext } from './use-required-context';
