// Shows the hosts and write targets that a file or sync brought, and asks for their acceptance.
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Sheet } from '../../components/Sheet';
import { indexTags } from '../../domain/documentQueries';
import type { ProjectDocument } from '../../domain/projectDocument';
import { useAppServices } from '../../hooks/useAppServices';
import { useIsArmed } from '../../hooks/useIsArmed';
import { useLocale } from '../../hooks/useLocale';
import type { Review } from '../../services/acceptance/pendingReview';
import { spacing } from '../../theme/tokens';
import { PROTOCOL_ICONS } from '../connections/describeConnection';
import { useAction } from '../sync/useAction';
import { describeHost, describeTarget } from './describeReview';
import { ReviewRow, type ReviewRowProps } from './ReviewRow';

const MAX_UNVIRTUALIZED_ROW_COUNT = 12;

interface ReviewSheetProps {
  document: ProjectDocument;
  review: Review;
  onClose(): void;
}

export function ReviewSheet({ document, review, onClose }: ReviewSheetProps): ReactElement {
  const { t } = useTranslation();
  const { acceptance, operatorLock } = useAppServices();
  const { decimalSeparator } = useLocale();
  const { isBusy, run } = useAction();
  const { id: projectId, name } = document.project;
  // The list must not change under the finger that accepts it.
  useEffect(() => acceptance.usage.acquire(projectId), [acceptance, projectId]);
  // Accept appears where Replace was, so a double tap would accept the list unread.
  const isArmed = useIsArmed();

  async function accept(): Promise<void> {
    if (!(await operatorLock.authorize('changeOption'))) return;
    await acceptance.accept(document);
    onClose();
  }

  const tagIndex = indexTags(document.connections);
  const targetHeading = t('projectFiles.review.targets', { count: review.targets.length });
  const rows: ReviewRowProps[] = [
    ...review.connections.map((connection, index) => ({
      heading: index === 0 ? t('projectFiles.review.hosts') : undefined,
      icon: PROTOCOL_ICONS[connection.protocol],
      title: connection.name,
      lines: [describeHost(connection, t)],
      badges: [],
    })),
    ...review.targets.map((target, index) => ({
      heading: index === 0 ? targetHeading : undefined,
      icon: 'touch-app' as const,
      title: target.tag.name,
      lines: describeTarget(target, tagIndex, t, decimalSeparator),
      badges: (target.changes.includes('new') ? (['new'] as const) : target.changes).map((change) =>
        t(`projectFiles.review.changes.${change}`),
      ),
    })),
  ];
  const isList = rows.length > MAX_UNVIRTUALIZED_ROW_COUNT;
  const introduction = <AppText color="secondaryText">{t('projectFiles.review.text')}</AppText>;

  return (
    <Sheet
      title={t('projectFiles.review.title')}
      subtitle={name}
      icon="fact-check"
      iconTone="warning"
      isList={isList}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button variant="secondary" label={t('projectFiles.review.later')} onPress={onClose} />
          <Button
            label={t('projectFiles.review.accept')}
            isBusy={isBusy}
            isDisabled={!isArmed}
            onPress={() => run(accept)}
          />
        </ButtonRow>
      }
    >
      {isList ? (
        <FlatList
          data={rows}
          ListHeaderComponent={introduction}
          renderItem={({ item }) => <ReviewRow {...item} />}
          contentContainerStyle={styles.list}
        />
      ) : (
        <>
          {introduction}
          {rows.map((row, index) => (
            <ReviewRow key={index} {...row} />
          ))}
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg, gap: spacing.md },
});
