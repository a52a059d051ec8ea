const { withGradleProperties } = require('expo/config-plugins');

// AsyncStorage's default of 6 MB on Android would fill after some years of catching every visitor.
const ROOM = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '64' };

module.exports = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = [...mod.modResults.filter(({ key }) => key !== ROOM.key), ROOM];
    return mod;
  });
