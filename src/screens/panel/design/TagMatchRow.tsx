// One tag in the preview of "Duplicate with other tags".
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { ListRow } from '../../../components/ListRow';
import type { TagMatch } from '../../../designer/retarget';

interface TagMatchRowProps {
  match: TagMatch;
  keepsUnchangedTags: boolean;
}

const RESULT_TONES = { matched: 'success', kept: 'neutral', unbound: 'warning' } as const;

export function TagMatchRow({ match, keepsUnchangedTags }: TagMatchRowProps): ReactElement {
  const { t } = useTranslation();
  const { source, target, targetName, outcome } = match;
  const missResult = outcome === 'unchanged' && keepsUnchangedTags ? 'kept' : 'unbound';
  const result = target ? 'matched' : missResult;
  return (
    <ListRow
      title={source.tag.name}
      titleLineCount={6}
      subtitleLineCount={6}
      subtitle={t(`designer.retarget.outcomes.${outcome}`, {
        targetName: target?.tag.name ?? targetName,
        connection: target?.connection.name ?? '',
      })}
      trailing={
        <Badge hasDot tone={RESULT_TONES[result]} label={t(`designer.retarget.${result}`)} />
      }
    />
  );
}
