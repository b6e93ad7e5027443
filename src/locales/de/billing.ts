import type { Catalog } from '../en';

export const billing: Catalog['billing'] = {
  title: 'Tagdeck Pro',
  tiers: { Free: 'Free', Pro: 'Pro' },
  headline: 'Jede Steuerung, keine Limits',
  limits: {
    projects: 'Free erlaubt {{projectCount}} Projekte. Wechseln Sie zu Pro oder löschen Sie eines.',
    panels: 'Free erlaubt {{panelCount}} Bilder pro Projekt. Mit Pro sind es mehr.',
    protocol:
      'Neue OPC UA-, S7-, Logix- und PCCC-Verbindungen erfordern Pro. Testen können Sie sie kostenlos.',
    trendHistory:
      'Free zeigt die letzten 1.000 Messwerte seit dem Start. Pro archiviert den Verlauf.',
  },
  features: {
    projects: 'Projekte',
    panels: 'Bilder pro Projekt',
    freeProtocols: 'Modbus TCP und Simuliert',
    proProtocols: 'OPC UA, S7, Logix und PCCC',
    trendHistory: 'Kurvenarchiv und Export',
    alarms: 'Alarme, Sichern und Teilen',
  },
  unlimited: 'Unbegrenzt',
  included: 'Enthalten',
  notIncluded: 'Nicht enthalten',
  periods: { month: 'Monatlich', year: 'Jährlich', lifetime: 'Einmalkauf' },
  terms:
    'Ein Abo verlängert sich, bis Sie es in Ihrem Store-Konto kündigen. Endet Pro, können Sie alles Erstellte weiterhin öffnen, bearbeiten und starten.',
  buy: {
    month: 'Pro für {{price}} im Monat',
    year: 'Pro für {{price}} im Jahr',
    lifetime: 'Pro für {{price}} kaufen',
  },
  restore: 'Kauf wiederherstellen',
  active: 'Pro ist aktiv',
  activeUntil: 'Es verlängert sich oder endet am {{date}}. Verwalten Sie es in Ihrem Store-Konto.',
  activeForever: 'Es läuft nicht ab. Vielen Dank.',
  expired:
    'Pro endete am {{date}}. Sie können alles Erstellte weiterhin öffnen, bearbeiten und starten.',
  results: {
    purchased: 'Pro ist aktiv. Vielen Dank.',
    pending: 'Der Store wartet auf eine Genehmigung oder Zahlung. Danach wird Pro aktiviert.',
    cancelled: 'Kauf abgebrochen. Es wurde nichts berechnet.',
    nothingToRestore: 'Dieses Store-Konto hat keinen aktiven Pro-Kauf.',
  },
  errors: {
    offline:
      'Der Store ist nicht erreichbar. Stellen Sie eine Internetverbindung her und versuchen Sie es erneut.',
    unavailable: 'Der Store ist in dieser Ausgabe von Tagdeck nicht verfügbar.',
    failed:
      'Der Store konnte den Vorgang nicht abschließen. Prüfen Sie Ihr Store-Konto und versuchen Sie es erneut.',
  },
};
