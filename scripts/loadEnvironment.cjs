const { existsSync } = require('node:fs');
const path = require('node:path');

/** Loads the optional .env file. Variables that are already set take priority. */
exports.loadEnvironment = () => {
  const filePath = path.join(__dirname, '../.env');
  if (existsSync(filePath)) {
    process.loadEnvFile(filePath);
  }
};
