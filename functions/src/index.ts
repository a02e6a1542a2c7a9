import { createFunctions } from './createFunctions';

module.exports = createFunctions({ clock: async () => Date.now() });
