const { dirname } = require('node:path');

module.exports = { ...require('../metro.config'), watchFolders: [dirname(__dirname)] };
