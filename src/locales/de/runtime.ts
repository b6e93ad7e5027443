// Why a value is not Good, why a write was refused, and the state of a connection.
import type { Catalog } from '../en';

export const runtime: Catalog['runtime'] = {
  noNetwork: 'Kein Netzwerk',
  cancelled: 'Abgebrochen.',
  notBrowsable: 'Dieses Gerät kann seine Variablen nicht auflisten. Geben Sie die Adresse ein.',
  value: {
    notRead: 'Noch nicht gelesen.',
    notConnected: 'Nicht mit dem Gerät verbunden.',
    stale: 'Dieser Wert ist veraltet. Das Gerät antwortet langsam.',
    wrongType:
      'Der Wert des Geräts passt nicht zum Datentyp {{dataType}}. Prüfen Sie die Variable.',
    notANumber: 'Der Wert des Geräts ist keine Zahl. Prüfen Sie Datentyp und Byte-Reihenfolge.',
    imprecise: 'Der Wert ist zu groß für eine exakte Anzeige.',
    noData: 'Das Gerät hat keinen Wert',
    missingFromSource:
      'Der letzte Import enthielt diese Variable nicht mehr. Prüfen Sie sie unter „Variablen“.',
    factorMissing:
      'Die Variable des Skalierungsfaktors fehlt. Wählen Sie in der Variablen unter „Erweitert“ eine andere.',
    factorNotGood: 'Der Skalierungsfaktor {{name}} hat keinen gültigen Wert.',
    factorOutOfRange: 'Der Skalierungsfaktor {{name}} ist keine ganze Zahl von -10 bis 10.',
    simulatedQuality: 'Diese Qualität wurde in der Simulation gesetzt.',
  },
  write: {
    noTag: 'Dieses Bedienelement hat keine Variable. Wählen Sie eine im Editor.',
    readOnly: '{{name}} ist schreibgeschützt. Erlauben Sie das Schreiben unter „Variablen“.',
    readOnlyOnDevice: 'Das Gerät erlaubt kein Schreiben auf {{name}}.',
    stopped: 'Das Bild läuft nicht. Es wurde nichts geschrieben.',
    expired: 'Das Gerät war 2 s lang beschäftigt. Es wurde nichts geschrieben.',
    cancelled: 'Der Tastendruck wurde abgebrochen. Es wurde nichts geschrieben.',
    tagChanged: 'Die Variable oder ihre Skalierung hat sich geändert. Es wurde nichts geschrieben.',
    outOfRange: 'Geben Sie einen Wert von {{min}} bis {{max}} ein.',
    belowMin: 'Geben Sie mindestens {{min}} ein.',
    aboveMax: 'Geben Sie höchstens {{max}} ein.',
    roundedOutOfRange:
      'Das Gerät würde {{value}} erhalten, was außerhalb des zulässigen Bereichs liegt.',
    clamped: 'Der Datentyp {{dataType}} reicht nur bis {{value}}. Es wurde nichts geschrieben.',
    tooLarge: 'Der Wert ist zu groß, um exakt geschrieben zu werden.',
    stateUnknown: 'Der aktuelle Zustand ist unbekannt und kann daher nicht umgeschaltet werden.',
    enableMissing:
      'Die Freigabevariable dieses Bedienelements fehlt. Wählen Sie im Editor eine andere.',
    enableNotGood: 'Gesperrt: {{name}} hat keinen gültigen Wert.',
    enableOff: 'Gesperrt, solange {{name}} aus ist.',
    dependsOnSimulation:
      '{{name}} ist simuliert und darf daher nicht über einen Schreibzugriff auf ein echtes Gerät entscheiden.',
    targetHeld: 'Eine andere Taste hält diese Adresse gerade.',
    releaseNotStored:
      'Dieses Smartphone konnte den Tastendruck nicht speichern, daher wurde nichts geschrieben. Geben Sie Speicher frei.',
    releaseUnknown: 'Dieses Rücksetzen steht nicht mehr aus.',
    arrivedLate:
      'Der unbestätigte Schreibzugriff auf {{name}} hat das Gerät jetzt erreicht. Prüfen Sie die Maschine.',
    pressArrivedLate:
      'Ein früherer Tastendruck auf {{name}} hat das Gerät verspätet erreicht und wird zurückgesetzt. Prüfen Sie die Maschine.',
  },
};
