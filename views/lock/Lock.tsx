import {type ReactElement, useEffect} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {BrandScreen} from '../../components/BrandScreen';
import {Button} from '../../components/Button';
import {Logo} from '../../components/Logo';
import {useNavigation} from '../../helpers/navigation';
import {useServices} from '../../services/context';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectIsLocked, unlockApp} from '../../store/lock';
import {messages} from './messages';

export function Lock(): ReactElement {
  const {formatMessage} = useIntl();
  const {addBackListener} = useServices().navigation;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isLocked = useAppSelector(selectIsLocked);

  // It prompts once. After a cancelled prompt, only the button prompts again.
  useEffect(() => {
    if (isLocked) {
      dispatch(unlockApp());
    } else {
      navigation.close();
    }
  }, [dispatch, isLocked, navigation]);

  // Android's Back would otherwise reach the screens under the overlay.
  useEffect(() => addBackListener(() => true), [addBackListener]);

  return (
    <BrandScreen
      actions={
        <Button
          variant="onBrand"
          icon="unlock"
          label={formatMessage(messages.unlock)}
          onPress={() => dispatch(unlockApp())}
        />
      }>
      <View style={styles.content}>
        <Logo size={96} />
        <AppText role="heading" variant="display" color="onBrand" isCentered>
          {formatMessage(messages.title)}
        </AppText>
        <AppText color="onBrandSecondary" isCentered>
          {formatMessage(messages.explanation)}
        </AppText>
      </View>
    </BrandScreen>
  );
}

const styles = StyleSheet.create({content: {alignItems: 'center', gap: 16}});
