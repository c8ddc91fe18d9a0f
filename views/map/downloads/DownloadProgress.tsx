import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {ProgressBar} from '../../../components/ProgressBar';
import {useAppSelector} from '../../../store/hooks';
import {selectDownloadPercent} from '../../../store/tileAreas';
import {downloadMessages as messages} from '../messages';

export function DownloadProgress({areaId}: {areaId: string}): ReactElement {
  const {formatMessage} = useIntl();
  const percent = useAppSelector(state => selectDownloadPercent(state, areaId));
  return (
    <View style={styles.container}>
      <AppText variant="detailStrong">
        {formatMessage(messages.progress, {percent})}
      </AppText>
      <ProgressBar
        label={formatMessage(messages.progressLabel)}
        completedCount={percent}
        totalCount={100}
      />
    </View>
  );
}

const styles = StyleSheet.create({container: {gap: 6}});
