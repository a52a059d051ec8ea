export const family = {
  save: {
    unreadable: 'Your stories are safe, but we can’t open them just now.',
    newer: 'Your stories are safe. Ask a grown-up to update the app to open them.',
    failing: 'We can’t save just now. Ask a grown-up to make room on this device.',
  },
  explorers: {
    names: {
      '1': 'Rocket',
      '2': 'Robot',
      '3': 'Saucer',
      '4': 'Planet',
    },
    who: 'Who is exploring?',
    switch: '{{name}} is exploring. Change explorer',
    title: 'Explorers',
    about:
      'Sharing this device? Each child can be an explorer, with their own stories and Journal. There is room for four.',
    howToSwitch: 'Children pick their picture after Start, and switch by tapping it at the top of the Radar.',
    add: 'Add an explorer',
    remove: 'Remove {{name}}',
    warning:
      'Remove {{name}}? This explorer’s chapters, Journal and stickers will be erased from this device. Only a backup can bring them back.',
    keep: 'Keep',
    removeForGood: 'Remove for good',
    failed: 'That could not be saved. Make room on this device and try again.',
  },
  backup: {
    title: 'Backup',
    about:
      'One file holds every explorer and your settings. Use it to move to another phone, tablet or browser. It does not hold Plus.',
    browserMayErase:
      'This browser may erase the app’s data after a week away, or when room is short. Save a backup now and then.',
    saveDamaged:
      'Some progress on this device was damaged. All that could be read was kept. Restoring a backup can bring back the rest.',
    save: 'Save a backup',
    restore: 'Restore a backup',
    savedAt: 'Backup from {{date}}',
    chapters: 'Chapters open: {{total, number}}',
    entries: 'Journal entries: {{total, number}}',
    howRestored:
      'Each is added to the explorer with the same picture here, and no progress is taken away. The backup’s settings replace this device’s.',
    confirm: 'Restore',
    cancel: 'Cancel',
    notes: {
      handedOver: 'The backup is made. Check that the file is somewhere safe.',
      notSaved: 'The backup could not be made. Make room on this device and try again.',
      restored: 'The backup is restored.',
      noRoom: 'This device could not store the backup. Make room and try again. Nothing was changed.',
      notBackup: 'This file is not a Space Visitors backup. Nothing was changed.',
      cutOff: 'This file is empty or cut off. Copy or download it again. Nothing was changed.',
      damaged: 'This backup is damaged or has been edited. Nothing was changed.',
      newer: 'This backup is from a newer version. Update the app, then try again. Nothing was changed.',
      tooBig: 'This file is too big to be a backup: the limit is {{megabytes}} MB. Nothing was changed.',
      unreadable: 'This file could not be read. Copy it to this device and try again. Nothing was changed.',
    },
  },
};
