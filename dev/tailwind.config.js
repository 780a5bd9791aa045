module.exports = require('@wakaba/mobile/tailwind.config');
