export { createWriteQueue, type WriteQueue } from './write-queue';
