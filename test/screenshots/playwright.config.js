const config = require('../../playwright.config');

module.exports = {...config, testDir: __dirname, workers: '100%'};
