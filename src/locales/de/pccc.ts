// PCCC addresses and processor statuses.
import type { Catalog } from '../en';

export const pccc: Catalog['pccc'] = {
  bitTooHigh: 'Bitnummer 0–{{maxBitIndex}}',
  copyIo: 'Kopieren Sie diese E/A in der SPS in eine N- oder B-Datei.',
  invalidAddress: 'Geben Sie Datei und Element ein, z. B. N7:0, B3:1/4, F8:2 oder T4:0.ACC',
  ioReadOnly:
    'Ein- und Ausgänge sind schreibgeschützt. Schreiben Sie in eine N- oder B-Datei und kopieren Sie den Wert in der SPS.',
  longBitReadOnly:
    'Ein Bit einer L-Datei ist nicht schreibbar. Verwenden Sie ein Bit einer N- oder B-Datei.',
  meaning: {
    bit: 'Bit {{bitIndex}} von Element {{element}} in Datei {{file}}',
    element: 'Element {{element}} von Datei {{file}}',
    inputBit: 'Eingangsbit {{bitIndex}} von Wort {{word}} in Steckplatz {{element}}',
    inputWord: 'Eingangswort {{word}} in Steckplatz {{element}}',
    member: '{{member}} von Element {{element}} in Datei {{file}}',
    outputBit: 'Ausgangsbit {{bitIndex}} von Wort {{word}} in Steckplatz {{element}}',
    outputWord: 'Ausgangswort {{word}} in Steckplatz {{element}}',
  },
  memberNeeded: 'Ergänzen Sie nach einem Punkt eines davon: {{members}}',
  negativeValue: 'Ein negativer Wert würde hier den Prozessor in Störung setzen.',
  numberTooHigh: 'Dateinummer 0–999, Element 0–65535',
  status: {
    accessDenied: 'Zugriff verweigert. Prüfen Sie den Schutz der Datendatei.',
    addressMissing: 'Diese Adresse existiert nicht.',
    addressProtected: 'Die Adresse ist falsch oder geschützt.',
    addressRefused:
      'Die SPS hat die Adresse abgelehnt. Prüfen Sie, ob die Datei existiert, diesen Typ hat und lang genug ist.',
    busy: 'Der Prozessor ist beschäftigt.',
    cannotExecute: 'Die SPS kann diesen Befehl nicht ausführen.',
    downloading: 'Ein Programm wird gerade geladen.',
    pastEnd: 'Die Adresse liegt hinter dem Dateiende, oder die Anfrage ist zu groß.',
    processorFault: 'Der Prozessor hat eine Störung.',
    processorMissing: 'Der Prozessor hinter der Bridge fehlt oder ist ausgeschaltet.',
    programMode: 'Der Prozessor ist im Program-Modus.',
    protection: 'Die Schutzeinstellungen der SPS sperren diesen Befehl.',
    unknown: 'Die SPS hat die Anfrage mit PCCC-Status {{code}} abgelehnt.',
    wrongFileType: 'Die Datei hat einen anderen Datentyp.',
  },
  stringLengthInvalid:
    'Die Länge des Strings ist größer als 82. Prüfen Sie die Logik, die ihn füllt.',
  useLogix:
    'Dieses Gerät hat keine Datendateien. Wählen Sie für ControlLogix, CompactLogix oder Micro800 das Protokoll Logix.',
  wrongDataType: 'Diese Adresse hat den Datentyp {{dataType}}.',
  wrongReplySize: 'Die SPS hat die falsche Datenmenge gesendet. Prüfen Sie die Länge der Datei.',
};
