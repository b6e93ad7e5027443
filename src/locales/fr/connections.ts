import type { Catalog } from '../en';

export const connections: Catalog['connections'] = {
  add: 'Ajouter une connexion',
  addSimulated: 'Utiliser des données simulées',
  advanced: 'Avancé',
  count_one: '{{count}} connexion',
  count_other: '{{count}} connexions',
  defaultName: 'Automate principal',
  deleteText_one: '{{count}} variable associée est aussi supprimée.',
  deleteText_other: 'Ses {{count}} variables sont aussi supprimées.',
  duplicate: 'Dupliquer avec ses variables',
  duplicateNote_one:
    'La copie reçoit {{count}} variable et ses alarmes. Saisissez l’adresse de l’autre appareil.',
  duplicateNote_other:
    'La copie reçoit {{count}} variables et leurs alarmes. Saisissez l’adresse de l’autre appareil.',
  editNamed: 'Modifier {{name}}',
  empty: {
    title: 'Aucune connexion',
    text: 'Connectez-vous à un automate ou à un autre appareil de votre réseau, ou commencez avec des données simulées.',
  },
  host: 'Hôte',
  hostPlaceholder: 'Adresse IP ou nom',
  lastRun: 'Lancée {{time}}',
  lastTest: 'Testée {{time}}',
  newTitle: 'Nouvelle connexion',
  notTried: 'Non testée',
  pollInterval: 'Cycle d’acquisition',
  pollIntervalHelp: 'Intervalle de lecture des variables utilisées',
  port: 'Port',
  protocol: 'Protocole',
  protocolChangeNote:
    'Les variables gardent leurs adresses, qui peuvent désigner autre chose dans ce protocole. Elles passent en lecture seule jusqu’à votre vérification.',
  protocols: {
    ModbusTcp: {
      name: 'Modbus TCP',
      short: 'Modbus',
      help: 'Compteurs, variateurs, onduleurs et la plupart des automates',
    },
    S7: { name: 'Siemens S7', short: 'S7', help: 'S7-1200, 1500, 300, 400, 200 et LOGO!' },
    Logix: {
      name: 'EtherNet/IP Logix',
      short: 'Logix',
      help: 'ControlLogix, CompactLogix et Micro800',
    },
    Pccc: { name: 'EtherNet/IP PCCC', short: 'PCCC', help: 'MicroLogix et SLC 500' },
    OpcUa: {
      name: 'OPC UA',
      short: 'OPC UA',
      help: 'Tout serveur OPC UA, avec signature et chiffrement',
    },
    Simulated: {
      name: 'Simulé',
      short: 'Simulé',
      help: 'Valeurs animées dans l’application, sans appareil',
    },
  },
  requests: 'Requêtes',
  sameDeviceTitle: 'Même appareil que {{name}} ?',
  sameDeviceText: 'La copie a la même adresse : ses commandes écrivent donc dans la même machine.',
  scanTime: 'Durée lecture',
  showTags: 'Variables',
  states: {
    Connected: 'Connecté',
    Connecting: 'Connexion',
    Disconnected: 'Déconnecté',
    Error: 'Erreur',
  },
  test: 'Tester',
  testAnswered: 'L’appareil a répondu.',
  testFirstTag: 'La première variable n’a pas pu être lue : {{reason}}',
  modbus: {
    unit: 'unité {{unitId}}',
    unitId: 'ID d’unité',
    unitIdHelp: '1 en général. Certains appareils exigent 0 ou 255.',
    maxRegisterCount: 'Registres par requête',
    maxRegisterCountHelp:
      'À réduire si les lectures longues échouent et que les courtes réussissent.',
    gapMerging: 'Lire les adresses intermédiaires',
    gapMergingHelp:
      'Moins de requêtes. À désactiver si l’appareil refuse les adresses inutilisées.',
    writeMode: 'Écrire un registre avec',
    writeModes: { Auto: 'Automatique', Single: 'Fonction 6', Multiple: 'Fonction 16' },
    requestDelay: 'Délai entre requêtes',
    connectDelay: 'Délai après connexion',
    responseTimeout: 'Délai de réponse',
  },
  s7: {
    cpu: 'CPU',
    customCpu: 'Autre',
    rack: 'Châssis',
    slot: 'Emplacement',
    localTsap: 'TSAP de l’application',
    remoteTsap: 'TSAP de l’automate',
    putGet:
      'Sur un S7-1200 ou 1500, autorisez l’accès PUT/GET et désactivez « Accès au bloc optimisé ».',
  },
  ethernetIp: {
    slot: 'Emplacement de l’automate',
    slotHelp: '0 pour CompactLogix et Micro800',
    cipPath: 'Chemin CIP',
    logixPathHelp:
      'Remplace l’emplacement, pour un automate derrière une passerelle. Exemple : 1,2,2,192.168.1.20,1,0',
    pcccPathHelp: 'Seulement pour un automate derrière une passerelle. Exemple : 1,0',
  },
};
