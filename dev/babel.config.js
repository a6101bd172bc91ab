module.exports = require('@guidao/mobile/babel.config');
