// The choice between Replace and Keep both, for a file of a project that is on this device.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { CardSection } from '../../components/CardSection';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import type { ProjectDocument } from '../../domain/projectDocument';
import { useRelativeTime } from '../../hooks/useRelativeTime';
import { describeContents } from '../sync/describeVersion';

interface ReplaceSheetProps {
  incoming: ProjectDocument;
  /** The local projects of the same origin. */
  candidates: readonly ProjectDocument[];
  /** replaced is undefined for Keep both. */
  onChoose(replaced: ProjectDocument | undefined): void;
  onClose(): void;
}

export function ReplaceSheet(props: ReplaceSheetProps): ReactElement {
  const { incoming, candidates, onChoose, onClose } = props;
  const { t } = useTranslation();
  const formatRelativeTime = useRelativeTime();
  const hasChoice = candidates.length > 1;
  const [selected, setSelected] = useState(hasChoice ? undefined : candidates[0]);
  const describe = (document: ProjectDocument): string => {
    const edited = t('projects.edited', { time: formatRelativeTime(document.project.updatedAt) });
    return `${edited}\n${describeContents(document, t).join(' · ')}`;
  };

  return (
    <Sheet
      title={t('projectFiles.duplicate.title')}
      icon="difference"
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('projectFiles.duplicate.keepBoth')}
            onPress={() => onChoose(undefined)}
          />
          <Button
            label={t('projectFiles.duplicate.replace')}
            isDisabled={!selected}
            onPress={() => onChoose(selected)}
          />
        </ButtonRow>
      }
    >
      <CardSection title={t('projectFiles.duplicate.inFile')}>
        <ListRow icon="description" title={incoming.project.name} subtitle={describe(incoming)} />
      </CardSection>
      <CardSection title={t('projectFiles.duplicate.onDevice')}>
        {candidates.map((candidate) => (
          <ListRow
            key={candidate.project.id}
            title={candidate.project.name}
            subtitle={describe(candidate)}
            {...(hasChoice
              ? {
                  selection: { kind: 'radio', isSelected: candidate === selected },
                  onPress: () => setSelected(candidate),
                }
              : { icon: 'smartphone' })}
          />
        ))}
      </CardSection>
      {selected && selected.project.updatedAt > incoming.project.updatedAt && (
        <Notice tone="warning" icon="history" text={t('projectFiles.duplicate.older')} />
      )}
      <AppText color="secondaryText">{t('projectFiles.duplicate.text')}</AppText>
    </Sheet>
  );
}
