import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {SCREEN_MARGIN} from '../../helpers/theme';
import {MapButton} from './MapButton';
import {messages} from './messages';

/** For a map whose only button is this one, in its bottom right corner. */
export function PositionButton({onPress}: {onPress(): void}): ReactElement {
  const {formatMessage} = useIntl();
  return (
    <View style={styles.corner}>
      <MapButton
        icon="aim"
        label={formatMessage(messages.showPosition)}
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  corner: {position: 'absolute', right: SCREEN_MARGIN, bottom: SCREEN_MARGIN},
});
