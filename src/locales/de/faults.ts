// Faults that every protocol shares.
import type { Catalog } from '../en';

export const faults: Catalog['faults'] = {
  closed:
    'Das Gerät hat die Verbindung geschlossen. Möglicherweise erlaubt es nur wenige Verbindungen gleichzeitig.',
  hostNotFound:
    'Der Hostname wurde nicht gefunden. Prüfen Sie die Schreibweise oder verwenden Sie die IP-Adresse.',
  notConfirmed: 'Nicht bestätigt. Prüfen Sie die Maschine.',
  notConnected: 'Nicht verbunden. Es wurde nichts geschrieben.',
  protocol: 'Das Gerät hat eine unverständliche Antwort gesendet. Prüfen Sie Protokoll und Port.',
  refused:
    'Das Gerät hat die Verbindung abgelehnt. Prüfen Sie den Port und ob sein Server aktiviert ist.',
  timeout:
    'Keine Antwort nach {{seconds}} s. Prüfen Sie, ob das Gerät eingeschaltet und dieses Smartphone im selben Netzwerk ist.',
  unreachable:
    'Das Gerät ist nicht erreichbar. Prüfen Sie seine Adresse und das Netzwerk dieses Smartphones.',
  valueDoesNotFit: 'Der Wert passt nicht in den Datentyp {{dataType}}.',
};
