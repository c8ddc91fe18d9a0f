import {type ReactElement, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsScreenVisible} from '../../helpers/navigation';
import type {ScreenDefinition} from '../../helpers/screenDefinition';
import {useIsAppActive} from '../../helpers/useIsAppActive';
import {useAppSelector} from '../../store/hooks';
import {selectIsLocked} from '../../store/lock';
import {selectIsAppLockEnabled} from '../../store/settings';
import {ScreenErrorBoundary} from './ScreenErrorBoundary';

interface Props {
  screen: ScreenDefinition<object>;
  params: object | undefined;
}

/** Loads the screen's code when the user first sees it. */
function DeferredScreen({screen}: Pick<Props, 'screen'>): ReactElement | null {
  const isVisible = useIsScreenVisible();
  const [result, setResult] = useState<'loaded' | Error | null>(null);

  useEffect(() => {
    if (isVisible) {
      screen.load().then(() => setResult('loaded'), setResult);
    }
  }, [isVisible, screen]);

  if (result instanceof Error) {
    throw result;
  }
  return result && screen.component && <screen.component />;
}

export function ScreenHost({screen, params}: Props): ReactElement {
  const isLocked = useAppSelector(selectIsLocked);
  const isAppLockEnabled = useAppSelector(selectIsAppLockEnabled);
  const isAppActive = useIsAppActive();
  // The lock overlay appears a few frames after the app returns, and screen
  // readers reach under it.
  const isHidden =
    screen.presentation !== 'overlay' &&
    (isLocked || (isAppLockEnabled && !isAppActive));
  return (
    <View
      aria-hidden={isHidden}
      collapsable={false}
      style={[styles.host, isHidden && styles.hidden]}>
      <ScreenErrorBoundary
        canClose={params !== undefined && screen.presentation !== 'overlay'}>
        {screen.mountsWhenVisible || !screen.component ? (
          <DeferredScreen screen={screen} />
        ) : (
          <screen.component {...params} />
        )}
      </ScreenErrorBoundary>
    </View>
  );
}

const styles = StyleSheet.create({
  host: {flex: 1},
  hidden: {opacity: 0, pointerEvents: 'none'},
});
