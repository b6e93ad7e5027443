// S7: addresses, CPU presets, errors and advice.
import type { Catalog } from '../en';

export const s7: Catalog['s7'] = {
  meaning: {
    DB: 'Datenbaustein {{dbNumber}}, Byte {{start}}',
    DBBit: 'Datenbaustein {{dbNumber}}, Byte {{start}}, Bit {{bitIndex}}',
    I: 'Eingänge, Byte {{start}}',
    IBit: 'Eingänge, Byte {{start}}, Bit {{bitIndex}}',
    M: 'Merker, Byte {{start}}',
    MBit: 'Merker, Byte {{start}}, Bit {{bitIndex}}',
    Q: 'Ausgänge, Byte {{start}}',
    QBit: 'Ausgänge, Byte {{start}}, Bit {{bitIndex}}',
  },
  address: {
    notation: 'Verwenden Sie eine Adresse wie DB1.DBW4, DB1.DBX2.3, MW10, E0.1 oder A4.0.',
    bitRange: 'Ein Byte hat die Bits 0–7.',
    dbNumber: 'Datenbausteinnummer 1–65535.',
    pastEnd: 'Der Byte-Offset ist zu groß.',
    width:
      '{{dataType}} passt nicht zu dieser Adresse. Verwenden Sie X für Bool, W für 16 Bit, D für 32 Bit und sonst B.',
  },
  cpu: {
    s71200: 'S7-1200 / 1500',
    s7300: 'S7-300',
    s7400: 'S7-400',
    logo: 'LOGO!',
    s7200: 'S7-200',
  },
  error: {
    accessDenied: 'Der Zugriff auf diese Daten ist nicht erlaubt.',
    dataType: 'Die SPS akzeptiert diesen Datentyp oder diese Größe nicht.',
    hardwareFault: 'Die SPS meldet einen Hardwarefehler.',
    noDataBlock: 'Dieser Datenbaustein existiert in der SPS nicht.',
    outOfRange:
      'Die Adresse liegt außerhalb des Bereichs. Prüfen Sie den Offset und schalten Sie „Optimierter Bausteinzugriff“ aus.',
    putGet:
      'Die SPS verweigert den Zugriff. Aktivieren Sie „Zugriff über PUT/GET-Kommunikation durch entfernten Partner erlauben“ und laden Sie die Hardwarekonfiguration.',
    tooLarge: 'Die Anfrage war zu groß für diese SPS.',
    unknown:
      'Die SPS hat die Anfrage mit Code {{code}} abgelehnt. Prüfen Sie den Diagnosepuffer der CPU.',
  },
  checkRackAndSlot:
    'Prüfen Sie Rack und Steckplatz: Es gelten die der CPU, nicht die ihres Kommunikationsmoduls. Möglicherweise hat die SPS auch keine freie Verbindung.',
  checkTsaps:
    'Vergleichen Sie beide TSAPs mit der Verbindung im SPS-Projekt. Möglicherweise hat die SPS auch keine freie Verbindung.',
  notAString: 'An dieser Adresse liegt kein STRING. Prüfen Sie den Offset.',
  textChanged: 'Der Text hat sich während des Lesens geändert.',
  textCharacters: 'Der Text enthält ein Zeichen, das die SPS nicht speichern kann.',
  textTooLong: 'Der Text darf höchstens {{maxLength}} Zeichen haben.',
};
