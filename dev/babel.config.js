module.exports = require('@wakaba/mobile/babel.config');
