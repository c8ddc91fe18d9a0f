import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import type {DayReport} from '../../domain/hunts/dayReport';
import {useNavigation} from '../../helpers/navigation';
import {formatTake} from './formatReport';
import {messages} from './messages';
import {PhotoGrid} from './PhotoGrid';
import {dayReportEditScreen} from './screens';

interface Props {
  report: DayReport;
  onDelete(report: DayReport): void;
}

export function DayReportCard({report, onDelete}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const {id: reportId, huntId, takes, weather, notes, photos} = report;
  return (
    <Card>
      <View style={styles.content}>
        {takes.length === 0 && (
          <AppText variant="title">{formatMessage(messages.noTakes)}</AppText>
        )}
        {takes.map((take, index) => (
          <View key={index}>
            <AppText variant="title">{formatTake(take)}</AppText>
            {take.tagNumber ? (
              <AppText selectable variant="detail" color="textSecondary">
                {formatMessage(messages.tagNumber, {tagNumber: take.tagNumber})}
              </AppText>
            ) : null}
          </View>
        ))}
        {weather ? (
          <View style={styles.row}>
            <Icon name="cloud" size={20} color="textSecondary" />
            <AppText variant="detail" color="textSecondary" style={styles.fill}>
              {weather}
            </AppText>
          </View>
        ) : null}
        {notes !== '' && <AppText selectable>{notes}</AppText>}
        {photos.length > 0 && <PhotoGrid photos={photos} />}
        <View style={[styles.row, styles.actions]}>
          <Button
            variant="tonal"
            icon="edit"
            label={formatMessage(messages.editReport)}
            onPress={() =>
              navigation.open(dayReportEditScreen, {huntId, reportId})
            }
            style={styles.fill}
          />
          <IconButton
            icon="delete"
            color="error"
            label={formatMessage(messages.deleteReport)}
            onPress={() => onDelete(report)}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: {gap: 10, padding: 14},
  row: {flexDirection: 'row', alignItems: 'center', gap: 8},
  actions: {marginTop: 4},
  fill: {flex: 1},
});
