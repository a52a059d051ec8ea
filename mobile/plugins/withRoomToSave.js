const { withGradleProperties } = require('expo/config-plugins');

// AsyncStorage's default of 6 MB on Android would fill after some years of catching every visitor.
// Four children's ten years take about 75 MB while a backup of them is being restored.
const ROOM = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '256' };

module.exports = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = [...mod.modResults.filter(({ key }) => key !== ROOM.key), ROOM];
    return mod;
  });
