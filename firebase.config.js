const { existsSync } = require('node:fs');
const path = require('node:path');

const firebaseFiles = { ios: './GoogleService-Info.plist', android: './google-services.json' };

// Firebase's plugins and its autolinking both break a native build that lacks these files.
const hasFirebaseFiles = Object.values(firebaseFiles).every((file) =>
  existsSync(path.join(__dirname, file)),
);

module.exports = { firebaseFiles, hasFirebaseFiles };
