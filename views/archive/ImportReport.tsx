import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Banner} from '../../components/Banner';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {intl} from '../../i18n/intl';
import {joinDetails} from '../../i18n/text';
import type {ImportResult} from '../../persistence/archive/importArchive';
import {
  CONTENT_ICONS,
  CONTENT_KINDS,
  type ContentKind,
  countContent,
} from './contentKinds';
import {messages} from './messages';

const OUTCOMES = ['added', 'updated', 'unchanged'] as const;
const FEMININE_KINDS: ContentKind[] = ['hunt', 'photo'];

/** "2 nuevas · 1 sin cambios", or nothing when the archive has no such item. */
function describeOutcomes(kind: ContentKind, result: ImportResult): string {
  const gender = FEMININE_KINDS.includes(kind) ? 'feminine' : 'masculine';
  return joinDetails(
    OUTCOMES.map(outcome => {
      const photoCount = outcome === 'added' ? result.addedPhotoCount : 0;
      const count = countContent(kind, result[outcome], photoCount);
      return (
        count > 0 &&
        intl.formatMessage(messages[`${outcome}Count`], {count, gender})
      );
    }),
  );
}

export function ImportReport({result}: {result: ImportResult}): ReactElement {
  const {formatMessage} = useIntl();
  const {added, updated, addedPhotoCount, missingPhotoCount: count} = result;
  const missingPhotosBanner = count > 0 && (
    <Banner
      tone="warning"
      icon="picture-filled"
      title={formatMessage(messages.missingPhotosTitle, {count})}
      message={formatMessage(messages.missingPhotosMessage, {count})}
    />
  );

  if (added.length + updated.length + addedPhotoCount === 0) {
    return (
      <EmptyState
        icon="check"
        title={formatMessage(messages.upToDateTitle)}
        message={formatMessage(messages.upToDateMessage)}>
        {missingPhotosBanner}
      </EmptyState>
    );
  }
  return (
    <>
      <Banner
        tone="success"
        title={formatMessage(messages.importedTitle)}
        message={formatMessage(messages.importedMessage)}
      />
      {missingPhotosBanner}
      <Card>
        {CONTENT_KINDS.map(kind => {
          const subtitle = describeOutcomes(kind, result);
          return subtitle ? (
            <ListRow
              key={kind}
              icon={CONTENT_ICONS[kind]}
              title={formatMessage(messages[kind])}
              subtitle={subtitle}
            />
          ) : null;
        })}
      </Card>
    </>
  );
}
