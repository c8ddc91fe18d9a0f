import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {FlatList, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {CardSegment} from '../../components/Card';
import {Header} from '../../components/Header';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {useNavigation} from '../../helpers/navigation';
import {SCREEN_MARGIN} from '../../helpers/theme';
import licences from './licences.generated.json';
import {messages} from './messages';
import {licenceTextScreen} from './screens';

export function LicenceList(): ReactElement {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <Screen
      isScrollable={false}
      header={
        <Header variant="back" title={formatMessage(messages.licencesHeader)} />
      }>
      <FlatList
        data={licences}
        keyExtractor={({name}) => name}
        contentContainerStyle={[
          styles.list,
          {paddingBottom: insets.bottom + 24},
        ]}
        renderItem={({item: {name, licence, text}, index}) => (
          <CardSegment index={index} count={licences.length}>
            <ListRow
              title={name}
              subtitle={licence}
              onPress={() => navigation.open(licenceTextScreen, {name, text})}
            />
          </CardSegment>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({list: {paddingHorizontal: SCREEN_MARGIN}});
