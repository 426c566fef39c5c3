const path = require('node:path');

const appConfig = require('../app.config');

// Expo resolves the paths of a config from its project root, which here is dev/.
module.exports = { ...appConfig, slug: 'utkik-dev', icon: path.join('..', appConfig.icon) };
