const { name, slug, scheme, version, platforms } = require('../app.json').expo;

// This project root only serves JavaScript. Icons and plugins belong to the native build of the repository root.
module.exports = { name, slug, scheme, version, platforms };
