export { HOME_KINDS, type HomeFacts, type HomeVerdict, isPurchaseRight, judgeHome } from './judge-home';
export { RIGHTS_COUNT_FROM } from './limits';
export { parseArea, parsePrice, type QuantityInput } from './parse-quantity';
