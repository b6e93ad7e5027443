// EtherNet/IP session faults and CIP statuses, for Logix and PCCC.
import type { Catalog } from '../en';

export const ethernetIp: Catalog['ethernetIp'] = {
  accessDenied: 'Zugriff verweigert. Prüfen Sie „External Access“ der Variablen.',
  connectionClosed: 'Die Steuerung hat die Verbindung geschlossen.',
  connectionInUse:
    'Verbindung wird bereits verwendet. Warten Sie eine Minute und versuchen Sie es erneut.',
  connectionSizeRefused: 'Verbindungsgröße abgelehnt. Prüfen Sie die Module entlang des Pfads.',
  indexPastEnd: 'Der Index liegt hinter dem Ende des Arrays.',
  noController: 'Dort antwortet keine Steuerung. Prüfen Sie Steckplatz oder Pfad.',
  noFreeConnections:
    'Die Steuerung hat keine freien Verbindungen. Trennen Sie ein anderes HMI oder Tool.',
  replyTooLarge: 'Die Antwort ist zu groß.',
  sessionRefused:
    'Das Gerät hat die EtherNet/IP-Sitzung abgelehnt (Code {{code}}). Möglicherweise hat es zu viele Clients.',
  tagNotFound:
    'Variable nicht gefunden. Prüfen Sie Schreibweise, Programmname, Index und „External Access“.',
  textNotLatin1: 'Der Text enthält ein Zeichen, das die SPS nicht speichern kann.',
  textTooLong: 'Der Text ist zu lang. Dieser String fasst bis zu {{maxLength}} Zeichen.',
  typeMismatch: 'Der Wert passt nicht zum Datentyp der Variablen.',
  unknownStatus: 'Die Steuerung hat die Anfrage mit CIP-Status {{code}} abgelehnt.',
  unsupportedRequest:
    'Das Gerät unterstützt diese Anfrage nicht. Prüfen Sie Protokoll und Steckplatz.',
  valueRefused: 'Die Steuerung hat einen Wert der Anfrage abgelehnt.',
  writeBlocked: 'Der Schlüsselschalter oder der Safety-Zustand sperrt diesen Schreibzugriff.',
};
