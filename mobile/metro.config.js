const { getDefaultConfig } = require('expo/metro-config');
const app = require('./app.json');

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('woff2', 'txt');

// A module runs when it is first used, so the first screen waits only for its own.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// Both are written into the code, and Metro's cache would not notice a change to either.
config.cacheVersion = JSON.stringify([apiUrl, app]);

// Every way of making a phone's release bundle comes through here: `expo export`, Xcode and Gradle.
config.resolver.resolveRequest = (context, name, platform) => {
  if (['ios', 'android'].includes(platform) && !context.dev && !/^https:\/\/[^\s/]+\S*$/i.test(apiUrl)) {
    throw new Error(`A release build needs EXPO_PUBLIC_API_URL, the backend's https:// address. It is "${apiUrl}".`);
  }
  return context.resolveRequest(context, name, platform);
};

module.exports = config;
