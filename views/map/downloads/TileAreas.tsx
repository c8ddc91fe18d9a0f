import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {Header} from '../../../components/Header';
import {ListRow} from '../../../components/ListRow';
import {LoadingState} from '../../../components/LoadingState';
import {RecordsGate} from '../../../components/RecordsGate';
import {Screen} from '../../../components/Screen';
import {SectionTitle} from '../../../components/SectionTitle';
import {useNavigation} from '../../../helpers/navigation';
import {commonMessages} from '../../../i18n/commonMessages';
import {formatByteSize} from '../../../i18n/text';
import {useServices} from '../../../services/context';
import {selectGrounds} from '../../../store/grounds';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {
  reloadTileAreas,
  selectDownloadedBytes,
  selectTileAreas,
  selectTileAreasStatus,
} from '../../../store/tileAreas';
import {groundEditScreen} from '../../grounds/screens';
import {formatGroundSummary} from '../groundSummary';
import {
  downloadMessages as messages,
  messages as mapMessages,
} from '../messages';
import {mapDownloadScreen} from '../screens';
import {DownloadsUnavailable} from './DownloadsUnavailable';
import {TileAreaCard} from './TileAreaCard';

function NoAreas(): ReactElement {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="cloud-download"
      title={formatMessage(messages.noAreasTitle)}
      message={formatMessage(messages.noAreasMessage)}>
      <Button
        icon="plus"
        label={formatMessage(mapMessages.addGround)}
        onPress={() => navigation.open(groundEditScreen)}
      />
    </EmptyState>
  );
}

function AreaList(): ReactElement {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const isAvailable = useServices().buildSettings.tileUrlTemplate !== null;
  const grounds = useAppSelector(selectGrounds);
  const areas = useAppSelector(selectTileAreas);
  const downloadedBytes = useAppSelector(selectDownloadedBytes);

  const areaGroundIds = areas.map(({groundId}) => groundId);
  // By name, followed by the areas of grounds that cannot be read.
  const storedIds = [
    ...new Set([...grounds.map(({id}) => id), ...areaGroundIds]),
  ].filter(id => areaGroundIds.includes(id));
  const missingGrounds = grounds.filter(
    ({id}) => isAvailable && !areaGroundIds.includes(id),
  );

  if (storedIds.length === 0 && missingGrounds.length === 0) {
    return isAvailable ? <NoAreas /> : <DownloadsUnavailable />;
  }
  return (
    <>
      {storedIds.length > 0 && (
        <SectionTitle>
          {formatMessage(messages.storedSection, {
            size: formatByteSize(downloadedBytes),
          })}
        </SectionTitle>
      )}
      {storedIds.map(id => (
        <TileAreaCard key={id} groundId={id} />
      ))}
      {missingGrounds.length > 0 && (
        <>
          <SectionTitle>{formatMessage(messages.missingSection)}</SectionTitle>
          <Card>
            {missingGrounds.map(ground => (
              <ListRow
                key={ground.id}
                icon="cloud-download"
                title={ground.name}
                subtitle={formatGroundSummary(ground)}
                onPress={() =>
                  navigation.open(mapDownloadScreen, {groundId: ground.id})
                }
              />
            ))}
          </Card>
        </>
      )}
      <AppText variant="detail" color="textSecondary">
        {formatMessage(messages.notSynced)}
      </AppText>
    </>
  );
}

export function TileAreas(): ReactElement {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectTileAreasStatus);
  return (
    <Screen
      header={
        <Header variant="back" title={formatMessage(messages.areasTitle)} />
      }>
      <RecordsGate kinds={['ground']}>
        {status === 'loading' && <LoadingState />}
        {status === 'loaded' && <AreaList />}
        {status === 'failed' && (
          <EmptyState
            icon="warning"
            title={formatMessage(messages.loadFailedTitle)}
            message={formatMessage(messages.loadFailedMessage)}>
            <Button
              label={formatMessage(commonMessages.retry)}
              onPress={() => dispatch(reloadTileAreas())}
            />
          </EmptyState>
        )}
      </RecordsGate>
    </Screen>
  );
}
