import type { Catalog } from '../en';

export const connections: Catalog['connections'] = {
  add: 'Añadir conexión',
  addSimulated: 'Usar datos simulados',
  advanced: 'Avanzado',
  count_one: '{{count}} conexión',
  count_other: '{{count}} conexiones',
  defaultName: 'PLC principal',
  deleteText_one: 'También se elimina {{count}} variable asociada.',
  deleteText_other: 'También se eliminan sus {{count}} variables.',
  duplicate: 'Duplicar con sus variables',
  duplicateNote_one:
    'La copia recibe {{count}} variable y sus alarmas. Introduzca la dirección del otro dispositivo.',
  duplicateNote_other:
    'La copia recibe {{count}} variables y sus alarmas. Introduzca la dirección del otro dispositivo.',
  editNamed: 'Editar {{name}}',
  empty: {
    title: 'Aún no hay conexiones',
    text: 'Conéctese a un PLC u otro dispositivo de su red, o empiece con datos simulados.',
  },
  host: 'Host',
  hostPlaceholder: 'Dirección IP o nombre',
  lastRun: 'Ejecutada {{time}}',
  lastTest: 'Probada {{time}}',
  newTitle: 'Nueva conexión',
  notTried: 'Sin probar',
  pollInterval: 'Ciclo de adquisición',
  pollIntervalHelp: 'Cada cuánto se leen las variables en uso',
  port: 'Puerto',
  protocol: 'Protocolo',
  protocolChangeNote:
    'Las variables conservan sus direcciones, que pueden significar otra cosa en este protocolo. Pasan a solo lectura hasta que las revise.',
  protocols: {
    ModbusTcp: {
      name: 'Modbus TCP',
      short: 'Modbus',
      help: 'Medidores, variadores, inversores y la mayoría de PLC',
    },
    S7: { name: 'Siemens S7', short: 'S7', help: 'S7-1200, 1500, 300, 400, 200 y LOGO!' },
    Logix: {
      name: 'EtherNet/IP Logix',
      short: 'Logix',
      help: 'ControlLogix, CompactLogix y Micro800',
    },
    Pccc: { name: 'EtherNet/IP PCCC', short: 'PCCC', help: 'MicroLogix y SLC 500' },
    OpcUa: {
      name: 'OPC UA',
      short: 'OPC UA',
      help: 'Cualquier servidor OPC UA, con firma y cifrado',
    },
    Simulated: {
      name: 'Simulado',
      short: 'Simulado',
      help: 'Valores cambiantes en la app, sin dispositivo',
    },
  },
  requests: 'Peticiones',
  sameDeviceTitle: '¿El mismo dispositivo que {{name}}?',
  sameDeviceText:
    'La copia tiene la misma dirección, así que sus mandos escriben en la misma máquina.',
  scanTime: 'T. de lectura',
  showTags: 'Ver variables',
  states: {
    Connected: 'Conectado',
    Connecting: 'Conectando',
    Disconnected: 'Desconectado',
    Error: 'Error',
  },
  test: 'Probar',
  testAnswered: 'El dispositivo ha respondido.',
  testFirstTag: 'No se ha podido leer la primera variable: {{reason}}',
  modbus: {
    unit: 'unidad {{unitId}}',
    unitId: 'ID de unidad',
    unitIdHelp: 'Suele ser 1. Algunos dispositivos necesitan 0 o 255.',
    maxRegisterCount: 'Registros por petición',
    maxRegisterCountHelp: 'Redúzcalo si las lecturas largas fallan y las cortas funcionan.',
    gapMerging: 'Leer direcciones intermedias',
    gapMergingHelp:
      'Menos peticiones. Desactívelo si el dispositivo rechaza las direcciones sin uso.',
    writeMode: 'Escribir un registro con',
    writeModes: { Auto: 'Automático', Single: 'Función 6', Multiple: 'Función 16' },
    requestDelay: 'Retardo entre peticiones',
    connectDelay: 'Retardo tras conectar',
    responseTimeout: 'Tiempo de espera',
  },
  s7: {
    cpu: 'CPU',
    customCpu: 'Otra',
    rack: 'Rack',
    slot: 'Slot',
    localTsap: 'TSAP de esta app',
    remoteTsap: 'TSAP del PLC',
    putGet:
      'En un S7-1200 o 1500, permita el acceso PUT/GET y desactive «Acceso optimizado al bloque».',
  },
  ethernetIp: {
    slot: 'Slot del controlador',
    slotHelp: '0 para CompactLogix y Micro800',
    cipPath: 'Ruta CIP',
    logixPathHelp:
      'Sustituye al slot, para un controlador detrás de un puente. Ejemplo: 1,2,2,192.168.1.20,1,0',
    pcccPathHelp: 'Solo para un controlador detrás de un puente. Ejemplo: 1,0',
  },
};
