import { createFunctions } from './createFunctions';

module.exports = createFunctions(async () => Date.now());
