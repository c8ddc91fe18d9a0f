import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {SectionList, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {CardSegment} from '../../components/Card';
import {SectionTitle} from '../../components/SectionTitle';
import {type Document, DOCUMENT_TYPES} from '../../domain/documents/document';
import {SCREEN_MARGIN} from '../../helpers/theme';
import {DocumentRow} from './DocumentRow';
import {sectionMessages} from './messages';

interface Props {
  documents: Document[];
  footer?: ReactElement;
}

/** A virtualised list of `documents`, grouped by type. */
export function DocumentSections({documents, footer}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const insets = useSafeAreaInsets();
  const sections = DOCUMENT_TYPES.map(type => ({
    key: type,
    data: documents.filter(document => document.type === type),
  })).filter(({data}) => data.length > 0);
  return (
    <SectionList
      sections={sections}
      keyExtractor={({id}) => id}
      // Each section's header and footer count as items.
      initialNumToRender={20}
      stickySectionHeadersEnabled={false}
      renderSectionHeader={({section}) => (
        <SectionTitle
          style={[styles.title, section === sections[0] && styles.firstTitle]}>
          {formatMessage(sectionMessages[section.key])}
        </SectionTitle>
      )}
      renderItem={({item, index, section}) => (
        <CardSegment index={index} count={section.data.length}>
          <DocumentRow document={item} />
        </CardSegment>
      )}
      ListFooterComponent={footer}
      contentContainerStyle={[
        styles.content,
        {paddingBottom: 24 + insets.bottom},
      ]}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: SCREEN_MARGIN},
  title: {marginTop: 20, marginBottom: 10},
  firstTitle: {marginTop: 8},
});
