import type { Catalog } from '../en';

export const sync: Catalog['sync'] = {
  title: 'Sichern und Teilen',
  sections: { backup: 'Sicherung', history: 'Verlauf', members: 'Mitglieder' },
  noNetwork: 'Dieses Gerät hat kein Netzwerk.',
  updateWhileRunning: 'Es wird übernommen, wenn Sie dieses Bild verlassen.',
  loadFailed: 'Laden fehlgeschlagen',
  outage: {
    title: 'Keine Synchronisierung',
    text: '{{reason}} Ihre Änderungen bleiben erhalten und werden später hochgeladen.',
  },
  signIn: {
    title: 'Sichern und teilen',
    text: 'Melden Sie sich an Ihrem Teamserver an, um die Versionen dieses Projekts aufzubewahren und es auf andere Geräte zu bringen.',
  },
  start: {
    title: 'Nicht gesichert',
    text: 'Bewahren Sie die Versionen auf {{server}} auf und teilen Sie das Projekt mit Ihrem Team. Gerätepasswörter und Zertifikate bleiben auf diesem Gerät.',
    action: 'Dieses Projekt sichern',
  },
  statuses: {
    NotLinked: { label: 'Nicht gesichert', text: 'Dieses Projekt ist nur auf diesem Gerät.' },
    SignedOut: {
      label: 'Abgemeldet',
      text: 'Melden Sie sich an, um dieses Projekt wieder zu synchronisieren.',
    },
    Conflict: {
      label: 'Konflikt',
      text: 'Dieses Projekt wurde hier und auf dem Server geändert. Beide Versionen bleiben erhalten, bis Sie wählen.',
    },
    Removed: {
      label: 'Nicht auf dem Server',
      text: 'Es wurde dort gelöscht oder wird nicht mehr mit Ihnen geteilt. Ihre Kopie bleibt auf diesem Gerät.',
    },
    Failed: { label: 'Sync-Fehler', text: 'Ihre Kopie auf diesem Gerät ist unverändert.' },
    UpdateAvailable: {
      label: 'Update verfügbar',
      text: 'Der Server hat eine neuere Version. Sie wird übernommen, wenn das Projekt nicht geöffnet ist.',
    },
    ViewerEdits: {
      label: 'Nur hier geändert',
      text: 'Sie sind Betrachter, daher bleiben Ihre Änderungen auf diesem Gerät.',
    },
    Uploading: {
      label: 'Lädt hoch',
      text: 'Ihre letzten Änderungen werden zum Server übertragen.',
    },
    UploadWaiting: {
      label: 'Upload wartet',
      text: 'Ihre Änderungen sind hier gespeichert und werden hochgeladen, sobald der Server erreichbar ist.',
    },
    Offline: { label: 'Offline', text: 'Ihre letzten Änderungen wurden gesichert.' },
    Checking: { label: 'Prüft', text: 'Der Server wird nach Änderungen gefragt.' },
    Synced: { label: 'Synchron', text: 'Dieses Gerät und der Server haben dieselbe Version.' },
  },
  roles: { owner: 'Eigentümer', editor: 'Bearbeiter', viewer: 'Betrachter' },
  roleHelp: {
    editor: 'Kann das Projekt für alle ändern.',
    viewer:
      'Erhält jedes Update und kann keine Änderungen hochladen. Kann es dennoch starten und bedienen.',
  },
  revision: 'Version {{number}}',
  deletedAccount: 'Gelöschtes Konto',
  backup: {
    latest: 'Neueste auf dem Server',
    role: 'Ihre Rolle',
    syncNow: 'Jetzt synchronisieren',
    again: 'Erneut sichern',
    discard: 'Meine Änderungen verwerfen',
    discardTitle: 'Ihre Änderungen verwerfen?',
    discardText:
      'Dieses Gerät erhält die Version des Servers. Ihre Änderungen lassen sich nicht wiederherstellen.',
    stop: 'Hier nicht mehr synchronisieren',
    stopTitle: 'Synchronisierung beenden?',
    stopText:
      'Das Projekt bleibt auf diesem Gerät und auf dem Server, wird aber nicht mehr abgeglichen.',
    stopConfirm: 'Beenden',
    leave: 'Dieses Projekt verlassen',
    leaveTitle: '{{name}} verlassen?',
    leaveText:
      'Für die Rückkehr brauchen Sie eine neue Einladung. Eine Kopie auf diesem Gerät bleibt.',
    leaveConfirm: 'Verlassen',
    delete: 'Vom Server löschen',
    deleteTitle: '{{name}} vom Server löschen?',
    deleteText:
      'Der Verlauf wird für alle Mitglieder gelöscht. Kopien auf Geräten bleiben. Das lässt sich nicht rückgängig machen.',
  },
  conflict: {
    open: 'Version wählen',
    local: 'Auf diesem Gerät',
    server: 'Auf dem Server',
    widgets_one: '{{count}} Objekt',
    widgets_other: '{{count}} Objekte',
    tags_one: '{{count}} Variable',
    tags_other: '{{count}} Variablen',
    keepLocal: 'Meine behalten',
    keepServer: 'Die vom Server',
    keepBoth: 'Beide behalten',
    help: '„Beide behalten“ speichert Ihre Version als eigenes Projekt. Bei „Meine behalten“ bleibt die Serverversion im Verlauf.',
    viewerHelp:
      'Ein Betrachter kann nicht hochladen. „Beide behalten“ speichert Ihre Version als eigenes Projekt.',
  },
  history: {
    latest: 'Neueste',
    restoredFrom: 'Version {{number}}, wiederhergestellt aus {{source}}',
    restore: 'Wiederherstellen',
    restoreTitle: 'Version {{number}} wiederherstellen?',
    restoreText:
      'Sie wird für alle Mitglieder zur neuesten Version. Die späteren Versionen bleiben im Verlauf.',
    restored: 'Version {{number}} wiederhergestellt',
    notSynced:
      'Dieses Projekt ist noch nicht synchronisiert. Sehen Sie zuerst unter „Sicherung“ nach.',
  },
  members: {
    you: 'Sie',
    invited: 'Eingeladen',
    invite: 'Person einladen',
    send: 'Einladung senden',
    sent: 'Einladung an {{email}} gesendet',
    role: 'Rolle',
    expires: '{{role}} · Läuft ab: {{time}}',
    cancelInvitation: 'Einladung zurückziehen',
    makeRole: { editor: 'Zum Bearbeiter machen', viewer: 'Zum Betrachter machen' },
    removeTitle: '{{email}} entfernen?',
    removeText:
      'Die Person erhält keine Updates mehr. Eine Kopie auf ihrem Gerät bleibt dort und läuft weiterhin.',
    ownerOnly: 'Nur der Eigentümer kann Personen einladen und entfernen.',
  },
  server: {
    invitations: 'Einladungen',
    invitedBy: 'Von {{email}} · {{role}}',
    accept: 'Annehmen',
    acceptNamed: '{{name}} annehmen',
    decline: 'Ablehnen',
    declineNamed: '{{name}} ablehnen',
    projects: 'Auf dem Server',
    projectsHelp: 'Diese sind nicht auf diesem Gerät.',
    sharedBy: 'Geteilt von {{email}}',
    download: 'Auf dieses Gerät laden',
    downloaded: '{{name}} heruntergeladen',
  },
};
