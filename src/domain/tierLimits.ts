// Every difference between Free and Pro. Limits apply to creating; what exists always works.
import type { Protocol } from './connection';
import type { ProjectDocument } from './projectDocument';

export const FREE_PROJECT_COUNT = 2;
export const FREE_PANEL_COUNT = 3;
const FREE_PROTOCOLS: readonly Protocol[] = ['Simulated', 'ModbusTcp'];

export type Tier = 'Free' | 'Pro';
export type TierLimit = 'projects' | 'panels' | 'protocol' | 'trendHistory';

export type TierRequest =
  /** source: the document that a duplicate, copy, import or download would add. */
  | { kind: 'createProject'; source?: ProjectDocument }
  | { kind: 'createPanels'; document: ProjectDocument; panelCount?: number }
  /** previousProtocol: absent for a new or duplicated connection. */
  | { kind: 'saveConnection'; protocol: Protocol; previousProtocol?: Protocol }
  | { kind: 'useTrendHistory' };

export function isProProtocol(protocol: Protocol): boolean {
  return !FREE_PROTOCOLS.includes(protocol);
}

/** The limit that blocks request, or null. */
export function findTierLimit(
  request: TierRequest,
  { tier, projectCount }: { tier: Tier; projectCount: number },
): TierLimit | null {
  if (tier === 'Pro') return null;
  switch (request.kind) {
    case 'createProject': {
      const { panels = [], connections = [] } = request.source ?? {};
      if (projectCount >= FREE_PROJECT_COUNT) return 'projects';
      if (panels.length > FREE_PANEL_COUNT) return 'panels';
      return connections.some(({ protocol }) => isProProtocol(protocol)) ? 'protocol' : null;
    }
    case 'createPanels': {
      const panelCount = request.document.panels.length + (request.panelCount ?? 1);
      return panelCount > FREE_PANEL_COUNT ? 'panels' : null;
    }
    case 'saveConnection': {
      const isNewProtocol = request.protocol !== request.previousProtocol;
      return isNewProtocol && isProProtocol(request.protocol) ? 'protocol' : null;
    }
    case 'useTrendHistory':
      return 'trendHistory';
  }
}
