// Modbus TCP: addresses, exceptions and advice.
import type { Catalog } from '../en';

export const modbus: Catalog['modbus'] = {
  meaning: {
    coil: 'Coil, Protokolladresse {{address}}',
    di: 'Discrete Input, Protokolladresse {{address}}',
    ir: 'Input-Register, Protokolladresse {{address}}',
    hr: 'Holding-Register, Protokolladresse {{address}}',
    irBit: 'Bit {{bitIndex}} des Input-Registers an Protokolladresse {{address}}',
    hrBit: 'Bit {{bitIndex}} des Holding-Registers an Protokolladresse {{address}}',
  },
  address: {
    notation:
      'Verwenden Sie 5 oder 6 Ziffern wie 40001 oder ein Präfix: coil:0, di:0, ir:0 oder hr:0.',
    table:
      'Beginnen Sie mit 0 für Coils, 1 für Discrete Inputs, 3 für Input-Register oder 4 für Holding-Register.',
    numberRange: 'Die Zählung beginnt bei 1 wie in 40001 und endet bei 65536 wie in 465536.',
    prefixRange: 'Nach dem Präfix gilt 0–65535.',
    bitRange: 'Ein Register hat die Bits 0–15.',
    bitOfBit:
      'Ein Coil oder Discrete Input ist bereits ein Bit. Entfernen Sie den Teil nach dem Punkt.',
    needsBool: 'Diese Adresse ist ein Bit. Wählen Sie Bool.',
    needsBit: 'Bool braucht ein Bit des Registers, z. B. 40005.3.',
    dataType: 'Modbus-Register haben 16 Bit. Wählen Sie Int16 oder UInt16.',
    stringLength: 'Geben Sie eine Textlänge von 1–{{maxLength}} Zeichen ein.',
    pastEnd: 'Dieser Datentyp reicht über das letzte Register hinaus.',
  },
  exception: {
    illegalFunction:
      'Das Gerät unterstützt diesen Befehl nicht. Versuchen Sie den anderen Schreibmodus oder Registertyp.',
    illegalAddress:
      'Das Gerät hat diese Adresse nicht. Prüfen Sie den Registertyp und versuchen Sie eine Adresse tiefer oder höher.',
    illegalValue: 'Das Gerät hat den Wert abgelehnt, oder es wurden zu viele Register angefordert.',
    deviceFailure: 'Beim Ausführen der Anfrage ist im Gerät ein Fehler aufgetreten.',
    acknowledge: 'Das Gerät hat die Anfrage angenommen, aber noch nicht abgeschlossen.',
    busy: 'Das Gerät ist beschäftigt.',
    memoryFault: 'Das Gerät meldet einen Speicherfehler.',
    gatewayPath: 'Das Gateway hat keine Route zu dieser Unit-ID.',
    gatewayTarget:
      'Das Gateway antwortet, das Gerät dahinter nicht. Prüfen Sie Unit-ID, Verdrahtung und Baudrate.',
    unknown:
      'Das Gerät hat die Anfrage mit Code {{code}} abgelehnt. Schlagen Sie ihn im Gerätehandbuch nach.',
  },
  factorChanged: 'Der Skalierungsfaktor hat sich geändert, während der Wert gelesen wurde.',
  firstRequestTimeout:
    'Das Gerät nimmt die Verbindung an, antwortet aber nicht. Prüfen Sie die Unit-ID oder stellen Sie eine Pause nach dem Verbinden ein.',
  noBitWrite:
    'Dieses Gerät kann kein einzelnes Registerbit schreiben. Verwenden Sie ein Coil oder schreiben Sie das ganze Register.',
  readOnlyTable: 'Discrete Inputs und Input-Register sind nicht schreibbar.',
  textCharacters: 'Der Text enthält ein Zeichen, das das Gerät nicht speichern kann.',
  textTooLong: 'Der Text darf höchstens {{maxLength}} Zeichen haben.',
  unitZeroWarning:
    'Ein serielles Gateway kann einen Schreibzugriff auf Unit 0 an alle Geräte dahinter senden.',
  valueTooLong:
    'Dieser Wert braucht mehr Register, als die Verbindung pro Anfrage erlaubt. Erhöhen Sie das Maximum.',
  wrongLength:
    'Das Gerät hat mit der falschen Datenmenge geantwortet. Prüfen Sie Adresse und Datentyp.',
};
