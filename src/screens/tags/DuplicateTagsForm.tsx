// Copies the selected tags for more pieces of the same equipment, with a preview.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CardSection } from '../../components/CardSection';
import { NumberField } from '../../components/fields/NumberField';
import { TextField } from '../../components/fields/TextField';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import type { Connection } from '../../domain/connection';
import type { ProjectDocument } from '../../domain/projectDocument';
import type { Tag } from '../../domain/tag';
import { getProtocolDefinition } from '../../drivers/registry';
import { useAppServices } from '../../hooks/useAppServices';
import { useEditProject } from '../../hooks/useEditProject';
import { duplicateTags, type TagDuplication } from '../../services/tags/duplicateTags';
import { useAcceptanceGuard } from '../project-files/useAcceptanceGuard';

const MAX_COPY_COUNT = 100;
const NO_REPLACEMENT = { find: '', replaceWith: '' };

export interface TagSelectionProps {
  document: ProjectDocument;
  connection: Connection;
  tags: readonly Tag[];
  onDone(): void;
}

export function DuplicateTagsForm(props: TagSelectionProps): ReactElement {
  const { document, connection, tags, onDone } = props;
  const { t } = useTranslation();
  const { createId, feedback } = useAppServices();
  const editProject = useEditProject(document.project.id);
  const requireAcceptance = useAcceptanceGuard(document.project.id);
  const [options, setOptions] = useState<TagDuplication>({
    name: NO_REPLACEMENT,
    address: NO_REPLACEMENT,
    addressOffset: 0,
    copyCount: 1,
  });
  const { addressOffset, copyCount } = options;
  const isOffsetValid = Number.isInteger(addressOffset);
  const isCountValid = Number.isInteger(copyCount) && copyCount >= 1 && copyCount <= MAX_COPY_COUNT;
  const duplicate = (source: ProjectDocument) =>
    duplicateTags(source, connection, tags, options, createId);

  let copies: Tag[] = [];
  let problem = '';
  try {
    if (isOffsetValid && isCountValid) copies = duplicate(document).copies;
  } catch (error) {
    problem = feedback.describeError(error);
  }
  const shownCopies = copies.filter((_, index) => index === 0 || index === copies.length - 1);
  const hiddenCount = copies.length - shownCopies.length;

  function save(): void {
    if (!requireAcceptance()) return;
    if (!editProject((current) => duplicate(current).document)) return;
    feedback.showToast(t('tags.added', { count: copies.length }), 'success');
    onDone();
  }

  function renderReplacement(part: 'name' | 'address'): ReactElement {
    return (
      <Row>
        {(['find', 'replaceWith'] as const).map((side) => (
          <TextField
            key={side}
            isLiteral
            label={t(`tags.duplicate.${part}.${side}`)}
            value={options[part][side]}
            onChange={(text) =>
              setOptions({ ...options, [part]: { ...options[part], [side]: text } })
            }
          />
        ))}
      </Row>
    );
  }

  return (
    <>
      {renderReplacement('name')}
      {renderReplacement('address')}
      <Row>
        {getProtocolDefinition(connection.protocol).offsetAddress && (
          <NumberField
            label={t('tags.duplicate.offset')}
            error={isOffsetValid ? undefined : t('tags.duplicate.offsetRule')}
            value={addressOffset}
            onChange={(value = NaN) => setOptions({ ...options, addressOffset: value })}
          />
        )}
        <NumberField
          isNaturalNumber
          label={t('tags.duplicate.copyCount')}
          error={isCountValid ? undefined : t('tags.duplicate.copyCountRule')}
          value={copyCount}
          onChange={(value = NaN) => setOptions({ ...options, copyCount: value })}
        />
      </Row>
      <AppText variant="caption" color="secondaryText">
        {t('tags.duplicate.help')}
      </AppText>
      {problem !== '' && <Notice tone={options.name.find ? 'warning' : 'info'} text={problem} />}
      {copies.length > 0 && (
        <CardSection
          footnote={hiddenCount > 0 ? t('tags.duplicate.more', { count: hiddenCount }) : undefined}
        >
          {shownCopies.map(({ name, address }) => (
            <ListRow key={name} title={name} value={address} />
          ))}
        </CardSection>
      )}
      <Button
        label={
          copies.length > 0
            ? t('tags.addSelected', { count: copies.length })
            : t('actions.duplicate')
        }
        isDisabled={copies.length === 0}
        onPress={save}
      />
    </>
  );
}
