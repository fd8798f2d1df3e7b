/* global __filename */
// The browser tests' way to run and arrange a shop. It is an ES module, which Jest cannot load.
module.exports = require('tsx/cjs/api').require('../../../e2e/support/api.ts', __filename);
