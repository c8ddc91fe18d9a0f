import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {FlatList, ScrollView, StyleSheet} from 'react-native';
import {Button} from '../../../components/Button';
import {CardSegment} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {Header, HeaderAddButton} from '../../../components/Header';
import {RecordsGate} from '../../../components/RecordsGate';
import {Screen} from '../../../components/Screen';
import {SectionTitle} from '../../../components/SectionTitle';
import {useNavigation} from '../../../helpers/navigation';
import {SCREEN_MARGIN} from '../../../helpers/theme';
import {useAppSelector} from '../../../store/hooks';
import {OrphanReportRow} from '../../day-reports/OrphanReportRow';
import {AddHuntCard} from '../AddHuntCard';
import {messages} from '../messages';
import {huntEditScreen} from '../screens';
import {HuntRow} from './HuntRow';
import {type ListItem, selectListItems} from './listItems';
import {SeasonTotals} from './SeasonTotals';

/** In screen heights. The default of 21 keeps about 200 rows mounted. */
const WINDOW_SIZE = 7;

function Item({item}: {item: ListItem}): ReactElement {
  const {formatMessage} = useIntl();
  switch (item.type) {
    case 'title':
      return (
        <SectionTitle
          style={[
            styles.title,
            item.title === 'upcoming' && styles.firstTitle,
          ]}>
          {formatMessage(messages[item.title])}
        </SectionTitle>
      );
    case 'addHunt':
      return <AddHuntCard />;
    case 'season':
      return (
        <>
          <SectionTitle style={styles.title}>
            {formatMessage(messages.season, {
              startYear: String(item.season.startYear),
              endYear: String(item.season.startYear + 1).slice(-2),
            })}
          </SectionTitle>
          <SeasonTotals season={item.season} />
        </>
      );
    case 'hunt':
      return (
        <CardSegment index={item.index} count={item.count}>
          <HuntRow
            hunt={item.hunt}
            isUpcoming={item.isUpcoming}
            isNext={item.isUpcoming && item.index === 0}
          />
        </CardSegment>
      );
    case 'orphanReport':
      return (
        <CardSegment index={item.index} count={item.count}>
          <OrphanReportRow report={item.report} />
        </CardSegment>
      );
  }
}

function renderItem({item}: {item: ListItem}): ReactElement {
  return <Item item={item} />;
}

function Content({onAdd}: {onAdd(): void}): ReactElement {
  const {formatMessage} = useIntl();
  const items = useAppSelector(selectListItems);
  return items.length === 0 ? (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        icon="calendar"
        title={formatMessage(messages.emptyTitle)}
        message={formatMessage(messages.emptyMessage)}>
        <Button
          icon="plus"
          label={formatMessage(messages.addHunt)}
          onPress={onAdd}
        />
      </EmptyState>
    </ScrollView>
  ) : (
    <FlatList
      data={items}
      renderItem={renderItem}
      initialNumToRender={12}
      windowSize={WINDOW_SIZE}
      contentContainerStyle={styles.content}
    />
  );
}

export function HuntList(): ReactElement {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const addHunt = (): Promise<void> => navigation.open(huntEditScreen);
  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          variant="tab"
          title={formatMessage(messages.listTitle)}
          action={
            <HeaderAddButton
              label={formatMessage(messages.newTitle)}
              onPress={addHunt}
            />
          }
        />
      }>
      <RecordsGate kinds={['hunt', 'dayReport']}>
        <Content onAdd={addHunt} />
      </RecordsGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 24},
  title: {marginTop: 20, marginBottom: 12},
  firstTitle: {marginTop: 8},
});
