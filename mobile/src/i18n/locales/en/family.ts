export const family = {
  save: {
    unreadable: 'Your stories are safe, but we can’t open them just now.',
    newer: 'Your stories are safe. Ask a grown-up to update the app to open them.',
    failing: 'We can’t save just now. Ask a grown-up to make room on this device.',
  },
};
