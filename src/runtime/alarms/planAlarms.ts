// Indexes the alarm definitions of a project by tag and by connection.
import type { Alarm } from '../../domain/alarm';
import { indexTags } from '../../domain/documentQueries';
import type { ProjectDocument } from '../../domain/projectDocument';
import { PRIORITY_RANKS } from './AlarmList';
import type { AlarmSubject } from './alarmMonitor';

export interface AlarmRule {
  alarm: Alarm;
  connectionId: string;
  process: AlarmSubject;
  notMonitored: AlarmSubject;
}

export interface ConnectionRule {
  /** Has the highest priority of the alarms that it stands for. */
  subject: AlarmSubject;
  rules: AlarmRule[];
}

export interface AlarmPlan {
  rulesByTagId: Map<string, AlarmRule[]>;
  /** By connection id, for the connections that have alarms. */
  connectionRules: Map<string, ConnectionRule>;
}

export function planAlarms(
  document: ProjectDocument,
  isSimulating: (connectionId: string) => boolean,
): AlarmPlan {
  const tagIndex = indexTags(document.connections);
  const plan: AlarmPlan = { rulesByTagId: new Map(), connectionRules: new Map() };
  for (const alarm of document.alarms) {
    const entry = tagIndex.get(alarm.tagId);
    if (!entry) continue;
    const { tag, connection } = entry;
    const process: AlarmSubject = {
      source: 'process',
      sourceId: alarm.id,
      text: alarm.message,
      priority: alarm.priority,
      tag: { id: tag.id, name: tag.name, unit: tag.unit },
      isSimulated: isSimulating(connection.id),
    };
    const notMonitored: AlarmSubject = { ...process, source: 'notMonitored' };
    const rule = { alarm, connectionId: connection.id, process, notMonitored };
    plan.rulesByTagId.set(tag.id, [...(plan.rulesByTagId.get(tag.id) ?? []), rule]);

    const connectionRule: ConnectionRule = plan.connectionRules.get(connection.id) ?? {
      subject: {
        ...process,
        source: 'connection',
        sourceId: connection.id,
        text: connection.name,
        tag: null,
      },
      rules: [],
    };
    connectionRule.rules.push(rule);
    if (PRIORITY_RANKS[alarm.priority] < PRIORITY_RANKS[connectionRule.subject.priority]) {
      connectionRule.subject.priority = alarm.priority;
    }
    plan.connectionRules.set(connection.id, connectionRule);
  }
  return plan;
}

export function listSubjects({ connectionRules }: AlarmPlan): AlarmSubject[] {
  return [...connectionRules.values()].flatMap(({ subject, rules }) => [
    subject,
    ...rules.flatMap((rule) => [rule.process, rule.notMonitored]),
  ]);
}
