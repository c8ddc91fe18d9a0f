import {type ReactElement, useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import type {PhotoDraft} from '../../domain/photos/photo';
import {ThemeContext} from '../../helpers/styles';
import {darkTheme} from '../../helpers/theme';
import {useServices} from '../../services/context';
import {Header} from '../Header';
import {messages} from '../messages';
import {Screen} from '../Screen';
import {PhotoImage} from './PhotoImage';
import {ZoomArea} from './ZoomArea';

interface Props {
  photos: PhotoDraft[];
  initialIndex: number;
}

/** Full-screen photos. Only the current one and its neighbours are decrypted. */
export function PhotoViewer({photos, initialIndex}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const {Pager} = useServices();
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const getLabel = (index: number): string =>
    formatMessage(messages.photoPosition, {
      position: index + 1,
      count: photos.length,
    });

  return (
    <ThemeContext value={darkTheme}>
      <Screen
        isScrollable={false}
        header={
          <Header variant="close" color="text" title={getLabel(currentIndex)} />
        }>
        <Pager
          initialPageIndex={initialIndex}
          isScrollEnabled={!isZoomed}
          onPageChange={setCurrentIndex}>
          {photos.map((photo, index) => (
            <View
              key={index}
              collapsable={false}
              aria-hidden={index !== currentIndex}
              style={styles.page}>
              {Math.abs(index - currentIndex) <= 1 && (
                <ZoomArea onZoomChange={setIsZoomed} style={styles.page}>
                  <PhotoImage
                    photo={photo}
                    variant="full"
                    label={getLabel(index)}
                    style={styles.photo}
                  />
                </ZoomArea>
              )}
            </View>
          ))}
        </Pager>
      </Screen>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1},
  photo: {flex: 1, backgroundColor: 'transparent'},
});
