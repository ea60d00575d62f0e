const { FIREBASE_PACKAGES, hasFirebase } = require('./firebase-files');

const unlinked = FIREBASE_PACKAGES.map((name) => [name, { platforms: { android: null, ios: null } }]);

module.exports = { dependencies: hasFirebase ? {} : Object.fromEntries(unlinked) };
