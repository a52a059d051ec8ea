import type { Translation } from '../../translation';
import type { family as english } from '../en/family';

export const family: Translation<typeof english> = {
  save: {
    unreadable: 'Deine Geschichten sind sicher, lassen sich aber gerade nicht öffnen.',
    newer: 'Deine Geschichten sind sicher. Bitte einen Erwachsenen, die App zu aktualisieren.',
    failing: 'Speichern geht gerade nicht. Bitte einen Erwachsenen, Platz zu schaffen.',
  },
  explorers: {
    names: {
      '1': 'Rakete',
      '2': 'Roboter',
      '3': 'Ufo',
      '4': 'Planet',
    },
    who: 'Wer ist dran?',
    switch: '{{name}} ist dran. Wechseln',
    title: 'Entdecker',
    about:
      'Teilen sich Kinder dieses Gerät? Jedes kann ein Entdecker mit eigenen Geschichten und eigenem Tagebuch sein. Es ist Platz für vier.',
    howToSwitch: 'Die Kinder wählen nach dem Start ihr Bild. Zum Wechseln tippen sie oben im Radar darauf.',
    add: 'Entdecker hinzufügen',
    remove: '{{name}} entfernen',
    warning:
      '{{name}} entfernen? Kapitel, Tagebuch und Sticker dieses Entdeckers werden von diesem Gerät gelöscht. Nur eine Sicherung bringt sie zurück.',
    keep: 'Behalten',
    removeForGood: 'Endgültig entfernen',
    failed: 'Das ließ sich nicht speichern. Schaffen Sie Platz auf dem Gerät und versuchen Sie es noch einmal.',
  },
  backup: {
    title: 'Sicherung',
    about:
      'Eine Datei enthält alle Entdecker und Ihre Einstellungen. Damit ziehen Sie auf ein anderes Handy, Tablet oder in einen anderen Browser um. Plus ist nicht enthalten.',
    browserMayErase:
      'Dieser Browser kann die Daten der App nach einer Woche Pause oder bei Platzmangel löschen. Speichern Sie ab und zu eine Sicherung.',
    saveDamaged:
      'Ein Teil des Spielstands auf diesem Gerät war beschädigt. Alles Lesbare wurde behalten. Eine Sicherung kann den Rest zurückbringen.',
    save: 'Sicherung speichern',
    restore: 'Sicherung laden',
    savedAt: 'Sicherung vom {{date}}',
    chapters: 'Offene Kapitel: {{total, number}}',
    entries: 'Einträge im Tagebuch: {{total, number}}',
    howRestored:
      'Alles kommt zum Entdecker mit demselben Bild hinzu, kein Fortschritt geht verloren. Die Einstellungen der Sicherung ersetzen die dieses Geräts.',
    confirm: 'Übernehmen',
    cancel: 'Abbrechen',
    notes: {
      handedOver: 'Die Sicherung ist erstellt. Prüfen Sie, ob die Datei gut aufbewahrt ist.',
      notSaved: 'Die Sicherung ließ sich nicht erstellen. Schaffen Sie Platz und versuchen Sie es noch einmal.',
      restored: 'Die Sicherung wurde übernommen.',
      noRoom:
        'Das Gerät konnte die Sicherung nicht speichern. Schaffen Sie Platz und versuchen Sie es noch einmal. Nichts wurde geändert.',
      notBackup: 'Diese Datei ist keine Sicherung dieser App. Nichts wurde geändert.',
      cutOff: 'Diese Datei ist leer oder unvollständig. Kopieren oder laden Sie sie erneut. Nichts wurde geändert.',
      damaged: 'Diese Sicherung ist beschädigt oder wurde bearbeitet. Nichts wurde geändert.',
      newer:
        'Diese Sicherung stammt aus einer neueren Version. Aktualisieren Sie zuerst die App. Nichts wurde geändert.',
      tooBig:
        'Diese Datei ist zu groß für eine Sicherung: Die Grenze liegt bei {{megabytes}} MB. Nichts wurde geändert.',
      unreadable:
        'Diese Datei ließ sich nicht lesen. Kopieren Sie sie auf das Gerät und versuchen Sie es noch einmal. Nichts wurde geändert.',
    },
  },
};
