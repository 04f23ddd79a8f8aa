const { withGradleProperties } = require('expo/config-plugins');

// Android caps AsyncStorage at 6 MB. Ten years take about 30 MB, and three times that during an import.
const CAP = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '2048' };

module.exports = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = [...mod.modResults.filter((item) => item.key !== CAP.key), CAP];
    return mod;
  });
