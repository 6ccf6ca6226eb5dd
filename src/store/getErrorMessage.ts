export { describeError as getErrorMessage } from '../audio/player/describeError';
