const { join } = require('node:path');

// The app's `@/` paths, in the webpack form that dependency-cruiser reads.
module.exports = { resolve: { alias: { '@': join(__dirname, '../mobile/src') } } };
